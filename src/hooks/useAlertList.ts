import { DEFAULT_PAGE_SIZE, LIMITS } from '@headland/contract';
import { useCallback, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { PageBoundary } from '../stores/alerts/alertStore';
import { compareAlerts, matchesAlertFilter, type AlertFilter } from '../utils/alertList';
import { useAction } from './useAction';
import { useLoad } from './useLoad';
import { useStores } from './useStores';

interface Paging {
  pageCount: number;
  boundary: PageBoundary | null;
}

export const useAlertCounts = () => useStore(useStores().alerts, state => state.counts);

/** Returns the loaded alerts that match `filter`, newest first, up to `boundary`. */
const useLoadedAlerts = (filter: AlertFilter, boundary: PageBoundary | null) =>
  useStore(
    useStores().alerts,
    useShallow(state =>
      [...state.alertsById.values()]
        .filter(alert => matchesAlertFilter(alert, filter))
        .filter(alert => !boundary || compareAlerts(alert, boundary.lastAlert) <= 0)
        .sort(compareAlerts),
    ),
  );

export const useEmergencies = (status: 'open' | 'active') =>
  useLoadedAlerts({ type: 'emergency', status }, null);

/** A paged list of alerts that follows live changes. Offline, it lists the cached alerts. */
export const useAlertList = ({ vesselId, type, status }: AlertFilter) => {
  const { loadPage } = useStores().alerts.getState();
  // Each filter has its own paging state, so a late reply cannot affect another filter's list.
  const { filter, paging } = useMemo(
    () => ({
      filter: { vesselId, type, status },
      paging: createStore<Paging>(() => ({ pageCount: 1, boundary: null })),
    }),
    [vesselId, type, status],
  );
  const { pageCount, boundary } = useStore(paging);

  const reloadPages = useCallback(async () => {
    const limit = Math.min(LIMITS.pageSize, paging.getState().pageCount * DEFAULT_PAGE_SIZE);
    paging.setState({ boundary: await loadPage(filter, { limit }) });
  }, [loadPage, filter, paging]);

  const nextPage = useAction(async () => {
    const nextBoundary = await loadPage(filter, { after: boundary });
    paging.setState({ pageCount: pageCount + 1, boundary: nextBoundary });
  });

  return {
    ...useLoad(reloadPages),
    alerts: useLoadedAlerts(filter, boundary),
    /** Null when the last page is loaded. */
    nextPage: boundary && nextPage,
  };
};
