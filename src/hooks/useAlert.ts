import type { Alert, Position } from '@headland/contract';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useLoad } from './useLoad';
import { useStores } from './useStores';
import type { Loadable } from './useVesselDetails';

/** Loads an alert and its timeline, and loads them again whenever the alert changes. */
export const useAlert = (alertId: string) => {
  const { alerts } = useStores();
  const alert = useStore(alerts, state => state.alertsById.get(alertId));
  const timeline = useStore(alerts, state => state.timelines.get(alertId));
  const load = useCallback(() => alerts.getState().loadAlert(alertId), [alerts, alertId]);
  return { alert, timeline, ...useLoad(load, alert?.revision) };
};

/** Returns the user's acknowledgement and notes that have not reached the server yet. */
export const useQueuedActions = (alertId: string) =>
  useStore(
    useStores().alertQueue,
    useShallow(state => state.actions.filter(action => action.alertId === alertId)),
  );

export const useIsAcknowledgementQueued = (alertId: string): boolean =>
  useQueuedActions(alertId).some(action => action.route === 'acknowledgeAlert');

/** Loads the vessel's track around the time of `alert`. */
export const useIncidentTrack = (alert: Alert): Loadable<Position[]> => {
  const { incidentExports } = useStores();
  const [points, setPoints] = useState<Position[]>();
  const load = useCallback(
    async () => setPoints(await incidentExports.fetchTrack(alert)),
    [incidentExports, alert],
  );
  return { data: points, ...useLoad(load) };
};
