import type {
  NewUser,
  NewVessel,
  RosterVessel,
  RouteResponse,
  User,
  UserChange,
  VesselChange,
} from '@headland/contract';
import { createStore } from 'zustand';
import { createCoalescedTask } from '../utils/coalescedTask';
import { createSerialQueue } from '../utils/serialQueue';
import type { StoreContext } from './storeContext';

export interface Roster {
  users: readonly User[];
  vessels: readonly RosterVessel[];
  vesselIdsByUser: ReadonlyMap<string, ReadonlySet<string>>;
}

export interface RosterState {
  /** The organisation as an administrator sees it. It is never cached on the phone. */
  roster: Roster | null;
  load: () => Promise<void>;
  setMemberships: (userId: string, vesselIds: string[], isMember: boolean) => Promise<void>;
  addUser: (user: NewUser) => Promise<RouteResponse<'addUser'>>;
  updateUser: (userId: string, change: UserChange) => Promise<unknown>;
  resetPassword: (userId: string) => Promise<RouteResponse<'resetPassword'>>;
  addVessel: (vessel: NewVessel) => Promise<RouteResponse<'addVessel'>>;
  updateVessel: (vesselId: string, change: VesselChange) => Promise<void>;
  replaceUnitKey: (vesselId: string) => Promise<RouteResponse<'replaceUnitKey'>>;
  fetchAuditPage: (cursor?: string) => Promise<RouteResponse<'listAuditEntries'>>;
}

const indexRoster = ({ users, vessels, memberships }: RouteResponse<'getRoster'>): Roster => {
  const vesselIdsByUser = new Map(users.map(user => [user.id, new Set<string>()]));
  for (const { userId, vesselId } of memberships) {
    vesselIdsByUser.get(userId)?.add(vesselId);
  }
  return { users, vessels, vesselIdsByUser };
};

export const createRosterStore = ({ api }: StoreContext) =>
  createStore<RosterState>()((set, get) => {
    // Requests run one at a time, so that an older reply cannot overwrite a newer change.
    const runInOrder = createSerialQueue();

    const load = createCoalescedTask(() =>
      runInOrder(async () => set({ roster: indexRoster(await api.request('getRoster', {})) })),
    );

    /** A failed reload must not hide the result of the change, which can be a one-time secret. */
    const changeAndReload = async <Result>(change: () => Promise<Result>) => {
      const result = await runInOrder(change);
      await load().catch(() => undefined);
      return result;
    };

    const applyMemberships = (userId: string, vesselIds: string[], isMember: boolean) => {
      const { roster } = get();
      if (roster) {
        const assignedIds = new Set(roster.vesselIdsByUser.get(userId));
        vesselIds.forEach(id => (isMember ? assignedIds.add(id) : assignedIds.delete(id)));
        const vesselIdsByUser = new Map(roster.vesselIdsByUser).set(userId, assignedIds);
        set({ roster: { ...roster, vesselIdsByUser } });
      }
    };

    return {
      roster: null,
      load,

      setMemberships: (userId, vesselIds, isMember) =>
        runInOrder(async () => {
          const body = isMember ? { assign: vesselIds } : { remove: vesselIds };
          await api.request('updateMemberships', { params: { userId }, body });
          applyMemberships(userId, vesselIds, isMember);
        }),

      addUser: body => changeAndReload(() => api.request('addUser', { body })),
      updateUser: (userId, body) =>
        changeAndReload(() => api.request('updateUser', { params: { userId }, body })),
      resetPassword: userId =>
        changeAndReload(() => api.request('resetPassword', { params: { userId } })),
      addVessel: body => changeAndReload(() => api.request('addVessel', { body })),
      updateVessel: (vesselId, body) =>
        changeAndReload(() => api.request('updateVessel', { params: { vesselId }, body })),
      replaceUnitKey: vesselId => api.request('replaceUnitKey', { params: { vesselId } }),
      fetchAuditPage: cursor => api.request('listAuditEntries', { query: { cursor } }),
    };
  });
