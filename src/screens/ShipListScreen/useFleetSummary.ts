import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useNow } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { NO_ALERT_FLAGS } from '../../utils/alertFlags';
import { listAttentionReasons } from '../../utils/attention';
import { getFreshness } from '../../utils/freshness';

export const useAttentionIds = (): ReadonlySet<string> => {
  const { fleet, alerts } = useStores();
  const flagsByVessel = useStore(alerts, state => state.flagsByVessel);
  const nowMs = useNow();
  const vesselIds = useStore(
    fleet,
    useShallow(state =>
      [...state.vesselsById.values()]
        .filter(vessel => {
          const flags = flagsByVessel.get(vessel.id) ?? NO_ALERT_FLAGS;
          return listAttentionReasons(vessel, flags, nowMs).length > 0;
        })
        .map(vessel => vessel.id),
    ),
  );
  return useMemo(() => new Set(vesselIds), [vesselIds]);
};

export const useFreshCount = (): number => {
  const nowMs = useNow();
  return useStore(
    useStores().fleet,
    state =>
      [...state.vesselsById.values()].filter(
        vessel => getFreshness(vessel.lastReceivedAt, nowMs) === 'fresh',
      ).length,
  );
};
