import type { PositionUpdate, VesselUpdate } from '@headland/contract';
import * as v from 'valibot';
import { createStore } from 'zustand';
import type { StoreContext } from '../storeContext';
import type { ClockStore } from '../sync/clockStore';
import { DETAIL_SCHEMAS, extendTrack, type DetailKind, type VesselDetails } from './vesselDetails';
import { extractPosition } from './vesselUpdates';

const RECENT_VESSELS_ENTRY = 'recentVessels';
/** Details are kept for this many of the most recently opened vessels. */
export const MAX_DETAILED_VESSELS = 50;

interface DetailEntry extends Partial<VesselDetails> {
  /** Counts the server's reports that a detail has changed. */
  changeCounts?: Partial<Record<DetailKind, number>>;
}

export interface DetailState {
  /** By vessel id, least recently opened first. */
  entries: ReadonlyMap<string, DetailEntry>;
  hydrate: () => Promise<void>;
  loadTrack: (vesselId: string, hours: number) => Promise<void>;
  loadVoyage: (vesselId: string) => Promise<void>;
  loadAisTargets: (vesselId: string) => Promise<void>;
  loadWeather: (vesselId: string) => Promise<void>;
  extendTracks: (updates: readonly PositionUpdate[]) => void;
  markChanged: (updates: readonly VesselUpdate[]) => void;
  retainVessels: (vesselIds: ReadonlySet<string>) => void;
}

const getEntryName = (vesselId: string, kind: string) => `detail/${vesselId}/${kind}`;

export const createDetailStore = ({ api, cache }: StoreContext, clock: ClockStore) =>
  createStore<DetailState>()((set, get) => {
    const latestRequests = new Map<string, Promise<unknown>>();

    /** Does nothing for a vessel that has been evicted or has left the fleet. */
    const updateEntry = (vesselId: string, change: DetailEntry): boolean => {
      const entry = get().entries.get(vesselId);
      if (entry) {
        set({ entries: new Map(get().entries).set(vesselId, { ...entry, ...change }) });
      }
      return entry !== undefined;
    };

    const setRecentVessels = (vesselIds: string[]) => {
      const previousEntries = get().entries;
      const entries = new Map(vesselIds.map(id => [id, previousEntries.get(id) ?? {}]));
      for (const vesselId of previousEntries.keys()) {
        if (!entries.has(vesselId)) {
          Object.keys(DETAIL_SCHEMAS).forEach(kind => cache.remove(getEntryName(vesselId, kind)));
        }
      }
      cache.write(RECENT_VESSELS_ENTRY, vesselIds);
      set({ entries });
    };

    const markOpened = (vesselId: string) => {
      const otherIds = [...get().entries.keys()].filter(id => id !== vesselId);
      setRecentVessels([...otherIds, vesselId].slice(-MAX_DETAILED_VESSELS));
    };

    const showCached = async <Kind extends DetailKind>(vesselId: string, kind: Kind) => {
      const isMissing = () => !get().entries.get(vesselId)?.[kind];
      const cached =
        isMissing() && (await cache.read(getEntryName(vesselId, kind), DETAIL_SCHEMAS[kind]));
      if (cached && isMissing()) {
        updateEntry(vesselId, { [kind]: cached });
      }
    };

    /** Shows the cached detail until `request` answers. Only the latest request's reply counts. */
    const loadDetail = async <Kind extends DetailKind>(
      vesselId: string,
      kind: Kind,
      request: Promise<VesselDetails[Kind]>,
    ) => {
      const name = getEntryName(vesselId, kind);
      latestRequests.set(name, request);
      markOpened(vesselId);
      const cacheRead = showCached(vesselId, kind);
      try {
        const detail = await request;
        if (latestRequests.get(name) === request && updateEntry(vesselId, { [kind]: detail })) {
          latestRequests.delete(name);
          cache.write(name, detail);
        }
      } finally {
        await cacheRead;
      }
    };

    const fetchTrack = async (vesselId: string, hours: number) => {
      const untilMs = clock.getState().readNowMs();
      const { points } = await api.request('getTrack', { params: { vesselId }, query: { hours } });
      return { hours, untilMs, points };
    };

    return {
      entries: new Map(),

      hydrate: async () => {
        const vesselIds = await cache.read(RECENT_VESSELS_ENTRY, v.array(v.string()));
        set({ entries: new Map(vesselIds?.map(id => [id, {}])) });
      },

      loadTrack: (vesselId, hours) => loadDetail(vesselId, 'track', fetchTrack(vesselId, hours)),
      loadVoyage: vesselId =>
        loadDetail(vesselId, 'voyage', api.request('getVoyage', { params: { vesselId } })),
      loadAisTargets: vesselId =>
        loadDetail(vesselId, 'aisTargets', api.request('listAisTargets', { params: { vesselId } })),
      loadWeather: vesselId =>
        loadDetail(
          vesselId,
          'weather',
          api.request('listWeatherSamples', { params: { vesselId } }),
        ),

      extendTracks: updates => {
        for (const update of updates) {
          const track = get().entries.get(update.vesselId)?.track;
          const extendedTrack = track && extendTrack(track, extractPosition(update));
          if (extendedTrack !== track) {
            updateEntry(update.vesselId, { track: extendedTrack });
          }
        }
      },

      markChanged: updates => {
        for (const { vesselId, changed } of updates) {
          const changeCounts = { ...get().entries.get(vesselId)?.changeCounts };
          for (const kind of changed) {
            changeCounts[kind] = (changeCounts[kind] ?? 0) + 1;
          }
          updateEntry(vesselId, { changeCounts });
        }
      },

      retainVessels: vesselIds =>
        setRecentVessels([...get().entries.keys()].filter(id => vesselIds.has(id))),
    };
  });
