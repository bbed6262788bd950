import { SECOND_MS, VesselSchema, type Vessel } from '@headland/contract';
import * as v from 'valibot';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { createThrottle } from '../../utils/throttle';
import type { StoreContext } from '../storeContext';
import type { ClockStore } from '../sync/clockStore';
import { applyFleetUpdate, type FleetUpdate } from './vesselUpdates';

const VESSEL_IDS_ENTRY = 'vesselIds';
const VESSEL_ENTRY_PREFIX = 'vessel/';
const RENDER_INTERVAL_MS = 250;
const SAVE_INTERVAL_MS = 10 * SECOND_MS;

export interface FleetState {
  /** True once the list has come from the server or the cache. */
  isLoaded: boolean;
  /** In the server's order, by name. The array keeps its identity while the order holds. */
  vesselIds: readonly string[];
  /** What a search reads, in the same order. Only a load replaces it. */
  particulars: readonly Pick<Vessel, 'id' | 'name' | 'imo' | 'mmsi'>[];
  /** A vessel keeps its identity until it changes. */
  vesselsById: ReadonlyMap<string, Vessel>;
  hydrate: () => Promise<void>;
  /** Calls must not overlap. */
  load: () => Promise<void>;
  applyUpdates: (updates: readonly FleetUpdate[]) => void;
  /** Writes the vessels that changed since the last call to the cache. */
  save: () => void;
}

export const createFleetStore = ({ api, cache, signal }: StoreContext, clock: ClockStore) =>
  createStore<FleetState>()((set, get) => {
    let savedVessels: ReadonlyMap<string, Vessel> = new Map();
    let unrenderedUpdates: FleetUpdate[] = [];
    /** A reply can be older than these, so they are applied to it again. */
    let updatesDuringLoad: FleetUpdate[] | null = null;

    const applyTo = (vesselsById: Map<string, Vessel>, updates: readonly FleetUpdate[]) => {
      for (const update of updates) {
        const vessel = vesselsById.get(update.vesselId);
        if (vessel) {
          vesselsById.set(vessel.id, applyFleetUpdate(vessel, update));
        }
      }
      return vesselsById;
    };

    const save = () => {
      const { vesselsById } = get();
      for (const id of new Set([...savedVessels.keys(), ...vesselsById.keys()])) {
        const vessel = vesselsById.get(id);
        if (!vessel) {
          cache.remove(VESSEL_ENTRY_PREFIX + id);
        } else if (vessel !== savedVessels.get(id)) {
          cache.write(VESSEL_ENTRY_PREFIX + id, vessel);
        }
      }
      savedVessels = vesselsById;
    };

    const saveThrottle = createThrottle(save, SAVE_INTERVAL_MS);
    const renderThrottle = createThrottle(() => {
      set({ vesselsById: applyTo(new Map(get().vesselsById), unrenderedUpdates) });
      unrenderedUpdates = [];
      saveThrottle.trigger();
    }, RENDER_INTERVAL_MS);

    signal.addEventListener('abort', () => {
      renderThrottle.cancel();
      saveThrottle.cancel();
    });

    const reuseIfEqual = (vessel: Vessel): Vessel => {
      const current = get().vesselsById.get(vessel.id);
      return current && JSON.stringify(current) === JSON.stringify(vessel) ? current : vessel;
    };

    const replaceVessels = (vessels: Vessel[], laterUpdates: readonly FleetUpdate[]) => {
      const vesselsById = new Map(vessels.map(vessel => [vessel.id, reuseIfEqual(vessel)]));
      const vesselIds = [...vesselsById.keys()];
      const isSameOrder = shallow(vesselIds, get().vesselIds);
      set({
        isLoaded: true,
        particulars: vessels,
        vesselsById: applyTo(vesselsById, laterUpdates),
        vesselIds: isSameOrder ? get().vesselIds : vesselIds,
      });
    };

    return {
      isLoaded: false,
      vesselIds: [],
      particulars: [],
      vesselsById: new Map(),
      save,

      hydrate: async () => {
        const vesselIds = await cache.read(VESSEL_IDS_ENTRY, v.array(v.string()));
        const vessels = await cache.readAll(VESSEL_ENTRY_PREFIX, VesselSchema);
        savedVessels = new Map(vessels.map(vessel => [vessel.id, vessel]));
        if (vesselIds) {
          replaceVessels(
            vesselIds.flatMap(id => savedVessels.get(id) ?? []),
            [],
          );
        }
      },

      load: async () => {
        const laterUpdates: FleetUpdate[] = [];
        updatesDuringLoad = laterUpdates;
        try {
          const { vessels, serverTime } = await api.request('listVessels', {});
          clock.getState().setServerTime(serverTime);
          replaceVessels(vessels, laterUpdates);
          save();
          cache.write(VESSEL_IDS_ENTRY, get().vesselIds);
        } finally {
          updatesDuringLoad = null;
        }
      },

      applyUpdates: updates => {
        for (const update of updates) {
          unrenderedUpdates.push(update);
          updatesDuringLoad?.push(update);
        }
        renderThrottle.trigger();
      },
    };
  });

export type FleetStore = ReturnType<typeof createFleetStore>;
