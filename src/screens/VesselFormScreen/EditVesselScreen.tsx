import type { NewVessel, RosterVessel } from '@headland/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import {
  HeaderBand,
  Notice,
  PendingState,
  ScrollPage,
  StateMessage,
} from '../../components/common';
import { useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useRoster } from '../../hooks/useRoster';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { ConfirmedActionRow } from '../shared/ConfirmedActionRow';
import { UnitKeyCard } from '../shared/SecretCards';
import { VesselForm } from './VesselForm';

const VesselEditor = ({ vessel }: { vessel: RosterVessel }) => {
  const { updateVessel, replaceUnitKey } = useStores().roster.getState();
  const [saveCount, setSaveCount] = useState(0);
  const [unitKey, setUnitKey] = useState<string | null>(null);

  const handleSubmit = async (change: NewVessel) => {
    await updateVessel(vessel.id, change);
    setSaveCount(saveCount + 1);
  };

  // Each save mounts the page again, at the top and with the stored values.
  return (
    <ScrollPage key={saveCount}>
      {saveCount > 0 && <Notice tone="success" message="Changes saved." />}
      <VesselForm initialValues={vessel} submitLabel="Save changes" onSubmit={handleSubmit} />
      {unitKey ? (
        <UnitKeyCard unitKey={unitKey} />
      ) : (
        <ConfirmedActionRow
          icon={KeyRound}
          label="Replace unit key"
          consequence={`${vessel.name} can send nothing, not even an emergency, until its unit has the new key.`}
          isDestructive
          onConfirm={async () => setUnitKey((await replaceUnitKey(vessel.id)).unitKey)}
        />
      )}
    </ScrollPage>
  );
};

const MembershipRequired = ({ vesselId }: { vesselId: string }) => {
  const user = useUser();
  const assign = useAction(useStores().roster.getState().setMemberships);
  return (
    <ScrollPage>
      <Notice tone="error" message={assign.error} />
      <StateMessage
        icon={Lock}
        message="This vessel is not assigned to you."
        hint="Only its members can change it or replace its key."
        action={{ label: 'Assign it to me', onPress: () => assign.run(user.id, [vesselId], true) }}
      />
    </ScrollPage>
  );
};

export const EditVesselScreen = ({ navigation, route }: ScreenProps<'EditVessel'>) => {
  const { vesselId } = route.params;
  const { roster, error, retry } = useRoster();
  const user = useUser();
  const vessel = roster?.vessels.find(candidate => candidate.id === vesselId);
  const isMember = roster?.vesselIdsByUser.get(user.id)?.has(vesselId) === true;

  return (
    <>
      <HeaderBand title={vessel?.name ?? 'Vessel'} onBack={() => navigation.goBack()} />
      {!vessel && <PendingState subject="the vessel" error={error} onRetry={retry} />}
      {vessel && isMember && <VesselEditor vessel={vessel} />}
      {vessel && !isMember && <MembershipRequired vesselId={vesselId} />}
    </>
  );
};
