import type { Alert } from '@headland/contract';

/** What a vessel's uncleared alerts amount to. */
export interface AlertFlags {
  /** `open` while any emergency is open, `acknowledged` while any other is not yet cleared. */
  emergency: 'open' | 'acknowledged' | null;
  isOffRoute: boolean;
}

export const NO_ALERT_FLAGS: AlertFlags = { emergency: null, isOffRoute: false };

/** Computes the flags of each vessel that has any, by vessel id. */
export const computeAlertFlags = (alerts: Iterable<Alert>): Map<string, AlertFlags> => {
  const flagsByVessel = new Map<string, AlertFlags>();
  for (const { vesselId, type, status } of alerts) {
    const flags = flagsByVessel.get(vesselId) ?? NO_ALERT_FLAGS;
    if (status === 'cleared') {
      continue;
    }
    if (type === 'emergency' && flags.emergency !== 'open') {
      flagsByVessel.set(vesselId, { ...flags, emergency: status });
    } else if (type === 'crossTrack') {
      flagsByVessel.set(vesselId, { ...flags, isOffRoute: true });
    }
  }
  return flagsByVessel;
};
