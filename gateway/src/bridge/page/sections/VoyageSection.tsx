import { UNKNOWN_VALUE } from '@headland/contract';
import type { BridgeState } from '../../bridgeState';
import { Badge, type BadgeProps } from '../components/Badge';
import { DialogButton } from '../components/DialogButton';
import { Field } from '../components/Field';
import { Notice } from '../components/Notice';
import { Readouts } from '../components/Readouts';
import { Section } from '../components/Section';
import { formatCount, formatDateTime, formatInteger } from '../format';
import { submitCommand, type FieldReader } from '../hooks/useForm';

type Voyage = BridgeState['voyage'];

const getStatusBadge = ({ active, destination, route, crossTrack }: Voyage): BadgeProps => {
  if (!active) {
    return { tone: 'neutral', label: destination || route ? 'Arrived' : 'No voyage' };
  }
  if (!crossTrack) {
    return { tone: 'good', label: 'On voyage' };
  }
  if (crossTrack.distanceM <= crossTrack.limitM) {
    return { tone: 'good', label: 'On route' };
  }
  return crossTrack.isAbeamOfRoute
    ? { tone: 'warning', label: 'Off route' }
    : { tone: 'neutral', label: 'Beyond the route’s ends' };
};

const buildRouteRows = ({ route, crossTrack }: Voyage): Record<string, string> => ({
  Route: route
    ? `${route.name || 'Unnamed'} (${formatCount(route.waypointCount, 'waypoint')})`
    : UNKNOWN_VALUE,
  ...(crossTrack?.isAbeamOfRoute && {
    'Next waypoint': crossTrack.waypointName,
    'Cross-track': `${formatInteger(crossTrack.distanceM)} m to ${crossTrack.side} (limit ${formatInteger(crossTrack.limitM)} m)`,
  }),
});

/** Says why the ship's distance from a route is not being measured. */
const WatchNotice = ({ voyage }: { voyage: Voyage }) => {
  const { active, route, isRouteAhead, crossTrack } = voyage;
  const isWatchExpected = active || isRouteAhead;
  if (!isWatchExpected || crossTrack) {
    return null;
  }
  if (!active) {
    return (
      <Notice tone="warning">
        The route is kept for the next voyage. Set the destination to start the off-route watch.
      </Notice>
    );
  }
  return (
    <Notice tone="warning">
      {route
        ? 'The off-route watch is waiting for a position.'
        : 'No off-route watch. Save this voyage’s route in the folder below. If it is already there, remove it and save it again.'}
    </Notice>
  );
};

const saveDestination = (getField: FieldReader): Promise<void> =>
  submitCommand('setDestination', {
    destination: getField('destination'),
    eta: getField('eta') === '' ? null : `${getField('eta')}Z`,
  });

export const VoyageSection = ({ voyage }: { voyage: Voyage }) => (
  <Section title="Voyage">
    {voyage.refusals.map(({ fileName, reason }) => (
      <Notice key={fileName} tone="alarm">
        <span>
          <strong>{fileName}</strong> was not loaded. {reason}
        </span>
      </Notice>
    ))}
    <WatchNotice voyage={voyage} />
    <Readouts
      rows={{
        Status: <Badge {...getStatusBadge(voyage)} />,
        Destination: voyage.destination ?? UNKNOWN_VALUE,
        ETA: voyage.eta ? formatDateTime(voyage.eta) : UNKNOWN_VALUE,
        ...buildRouteRows(voyage),
      }}
    />
    <div class="pair">
      <DialogButton
        label="Set destination"
        title="Where is the ship bound?"
        confirmLabel="Save voyage"
        onConfirm={saveDestination}
        renderContent={errors => (
          <>
            <Field
              label="Destination"
              name="destination"
              defaultValue={voyage.destination ?? ''}
              errors={errors}
            />
            <Field
              label="ETA (UTC)"
              name="eta"
              kind="dateTime"
              defaultValue={voyage.eta?.slice(0, 'YYYY-MM-DDThh:mm'.length) ?? ''}
              errors={errors}
            />
          </>
        )}
      />
      {voyage.active && (
        <DialogButton
          label="Mark arrival"
          title="Has the ship arrived?"
          confirmLabel="Confirm arrival"
          onConfirm={() => submitCommand('markArrival', {})}
          renderContent={() => <p>This ends the voyage ashore and stops the off-route watch.</p>}
        />
      )}
    </div>
    <p class="caption">Save RTZ routes and GeoJSON user charts in {voyage.directory}</p>
  </Section>
);
