import { LIMITS, MINUTE_MS, UPLINK_PATH } from '@headland/contract';
import { listUndeliveredMessages } from '../chat';
import { BatchWorker, computeHash, groupBy, MultiMap, type ServerContext } from '../core';
import type { Database } from '../db';
import type { IngestPipeline } from '../ingest';
import { closeAsRefused, closeAsUnavailable, type SocketEndpoint } from '../sockets';
import { UnitConnection } from './unitConnection';
import { authenticateUnit, findUnitKeyHashes } from './unitQueries';

/** A unit needs one. Each further connection can put one more batch into memory. */
const MAX_CONNECTIONS_PER_VESSEL = 4;

/** Closes the connections whose key was replaced, and sends the others their waiting messages. */
const refreshConnections = async (db: Database, connections: UnitConnection[]): Promise<void> => {
  const vesselIds = connections.map(connection => connection.vesselId);
  // Keys are read last, so that a message written after a replacement never meets the old key.
  const messages = groupBy(
    await listUndeliveredMessages(db, vesselIds),
    message => message.vesselId,
  );
  const validKeyHashes = await findUnitKeyHashes(db, vesselIds);
  for (const connection of connections) {
    if (validKeyHashes.has(connection.unitKeyHash)) {
      messages.get(connection.vesselId)?.forEach(message => connection.sendMessage(message));
    } else {
      closeAsRefused(connection.socket, 'unauthenticated');
    }
  }
};

export const createUplinkEndpoint = (
  { db, events, logger }: ServerContext,
  pipeline: IngestPipeline,
): SocketEndpoint => {
  const connectionsByVessel = new MultiMap<UnitConnection>();
  const refresher = new BatchWorker<UnitConnection>(
    connections => refreshConnections(db, connections),
    (error, connections) => {
      logger.warn({ err: error }, 'Refreshing uplink sockets failed');
      connections.forEach(({ socket }) => closeAsUnavailable(socket));
    },
  );
  events.subscribe('unitChanged', ({ vesselId }) =>
    refresher.add(connectionsByVessel.get(vesselId)),
  );
  events.subscribe('eventsMissed', () => refresher.add(connectionsByVessel.getAll()));

  return {
    path: UPLINK_PATH,
    heartbeatIntervalMs: MINUTE_MS,
    options: {
      maxPayload: LIMITS.uplinkBatchBytes,
      perMessageDeflate: {
        // The default limit of 10 would let only that many frames into each group commit.
        concurrencyLimit: 500,
        zlibInflateOptions: { chunkSize: 8 * 1024 },
        // An ack only repeats the one before it. A default context would cost each socket 256 KiB.
        serverMaxWindowBits: 9,
        zlibDeflateOptions: { chunkSize: 1024, memLevel: 1 },
      },
    },
    acceptUpgrade: async unitKey => {
      const vesselId = await authenticateUnit(db, unitKey);
      return (socket, transport) => {
        const connection = new UnitConnection(
          socket,
          transport,
          vesselId,
          computeHash(unitKey),
          pipeline,
        );
        connectionsByVessel.add(vesselId, connection);
        const oldest = [...connectionsByVessel.get(vesselId)].slice(0, -MAX_CONNECTIONS_PER_VESSEL);
        oldest.forEach(excessConnection => excessConnection.socket.terminate());
        socket.once('close', () => connectionsByVessel.delete(vesselId, connection));
        refresher.add([connection]);
      };
    },
  };
};
