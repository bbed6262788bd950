import type { Vessel } from '@headland/contract';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { useFocusedNow, useFocusedStore } from '../../hooks/useFocusedStore';
import { useStores } from '../../hooks/useStores';
import { NO_ALERT_FLAGS } from '../../utils/alertFlags';
import { listAttentionReasons } from '../../utils/attention';
import { getFreshness } from '../../utils/freshness';
import { memoizeByIdentity } from '../../utils/memoize';

/** `predicate` must be memoized. A position update then calls it only for the changed vessels. */
const useMatchingIds = (predicate: (vessel: Vessel) => boolean): string[] => {
  const isMatch = useMemo(() => memoizeByIdentity(predicate), [predicate]);
  return useFocusedStore(
    useStores().fleet,
    useShallow(state => [...state.vesselsById.values()].filter(isMatch).map(vessel => vessel.id)),
  );
};

export const useAttentionIds = (): ReadonlySet<string> => {
  const flagsByVessel = useFocusedStore(useStores().alerts, state => state.flagsByVessel);
  const nowMs = useFocusedNow();
  const needsAttention = useCallback(
    (vessel: Vessel) => {
      const flags = flagsByVessel.get(vessel.id) ?? NO_ALERT_FLAGS;
      return listAttentionReasons(vessel, flags, nowMs).length > 0;
    },
    [flagsByVessel, nowMs],
  );
  const vesselIds = useMatchingIds(needsAttention);
  return useMemo(() => new Set(vesselIds), [vesselIds]);
};

export const useFreshCount = (): number => {
  const nowMs = useFocusedNow();
  const isFresh = useCallback(
    (vessel: Vessel) => getFreshness(vessel.lastReceivedAt, nowMs) === 'fresh',
    [nowMs],
  );
  return useMatchingIds(isFresh).length;
};
