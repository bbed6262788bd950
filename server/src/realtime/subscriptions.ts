import { checkSession, findSessions } from '../accounts';
import {
  ApiError,
  BatchWorker,
  getTimestamp,
  getUtcDate,
  MultiMap,
  type ServerContext,
} from '../core';
import { listFleetVesselIds } from '../fleet';
import { closeAsRefused, closeAsUnavailable, isOpen } from '../sockets';
import type { LiveClient } from './liveClient';

/** Knows which clients may see which vessel, and verifies them again when that may have changed. */
export class Subscriptions {
  private readonly clients = new Set<LiveClient>();
  private readonly watchers = new MultiMap<LiveClient>();
  private readonly verifier: BatchWorker<LiveClient>;
  private verifiedDate = '';

  constructor(private readonly context: ServerContext) {
    const { events, logger } = context;
    this.verifier = new BatchWorker(
      clients => this.verifyClients(clients),
      (error, clients) => {
        logger.warn({ err: error }, 'Verifying live sockets failed');
        clients.forEach(({ socket }) => closeAsUnavailable(socket));
      },
    );
    events.subscribe('credentialsRevoked', ({ userId }) =>
      this.verifier.add(this.findClients([userId])),
    );
    events.subscribe('usersChanged', ({ userIds }) =>
      this.reloadClients(this.findClients(userIds)),
    );
    events.subscribe('eventsMissed', () => this.reloadAllClients());
    events.subscribe('dateChanged', () => this.verifyAgreements());
  }

  addClient(client: LiveClient): void {
    this.clients.add(client);
    client.socket.once('close', () => {
      this.clients.delete(client);
      this.replaceVessels(client, []);
    });
    this.verifier.add([client]);
  }

  getWatchers(vesselId: string): ReadonlySet<LiveClient> {
    return this.watchers.get(vesselId);
  }

  /** Resolves once `getWatchers` reflects every revocation announced so far. */
  waitUntilVerified(): Promise<void> {
    this.verifyAgreements();
    // Without LISTEN, a revocation on another server is not announced here.
    if (!this.context.events.isListening) {
      this.verifier.add(this.clients);
    }
    return this.verifier.flush();
  }

  reloadAllClients(): void {
    this.reloadClients([...this.clients]);
  }

  private reloadClients(clients: LiveClient[]): void {
    for (const client of clients) {
      client.isReloadDue = true;
    }
    this.verifier.add(clients);
  }

  /** A client that is still being verified may belong to any user. */
  private findClients(userIds: string[]): LiveClient[] {
    const userIdSet = new Set(userIds);
    return [...this.clients].filter(({ user }) => !user || userIdSet.has(user.id));
  }

  private verifyAgreements(): void {
    const date = getUtcDate(this.context.clock);
    if (date !== this.verifiedDate) {
      this.verifiedDate = date;
      this.verifier.add(
        [...this.clients].filter(({ user }) => user && user.agreementValidUntil < date),
      );
    }
  }

  private async verifyClients(clients: LiveClient[]): Promise<void> {
    const { db, clock } = this.context;
    // Taken before the read, so that a change during it gets a `fleet.changed` of its own.
    const reloadingClients = new Set(clients.filter(client => client.isReloadDue));
    for (const client of reloadingClients) {
      client.isReloadDue = false;
    }
    const sessions = await findSessions(
      db,
      clients.map(client => client.tokenHash),
    );
    const fleets = await listFleetVesselIds(
      db,
      [...sessions.values()].map(({ user }) => user.id),
    );
    for (const client of clients) {
      const session = await checkSession(this.context, sessions.get(client.tokenHash));
      if (session instanceof ApiError) {
        closeAsRefused(client.socket, session.code);
      } else if (isOpen(client.socket)) {
        this.replaceVessels(client, fleets.get(session.user.id) ?? []);
        if (!client.user) {
          client.sendFrame({ type: 'ready', serverTime: getTimestamp(clock) });
        } else if (reloadingClients.has(client)) {
          client.sendFrame({ type: 'fleet.changed' });
        }
        client.user = session.user;
      }
    }
  }

  private replaceVessels(client: LiveClient, vesselIds: string[]): void {
    client.vesselIds.forEach(vesselId => this.watchers.delete(vesselId, client));
    vesselIds.forEach(vesselId => this.watchers.add(vesselId, client));
    client.vesselIds = vesselIds;
  }
}
