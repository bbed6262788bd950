import path from 'node:path';
import type { Logger } from 'pino';
import { AlertService } from './alerts/alertService';
import { ChatService } from './chat/chatService';
import type { Clock } from './clock';
import { DEFAULTS } from './defaults';
import { getErrorMessage } from './errors';
import type { Input } from './inputs/input';
import { InputReader } from './inputs/inputReader';
import type { GatewayOptions } from './options';
import { loadOutbox } from './outbox/outbox';
import { DiscardRecovery } from './reporting/discardRecovery';
import { Reporter } from './reporting/reporter';
import { SeaStateService } from './reporting/seaStateService';
import type { Store } from './store/store';
import { loadTable } from './store/table';
import type { Connect } from './uplink/connection';
import { Uplink } from './uplink/uplink';
import { ImportHistory } from './voyage/importHistory';
import { SnapshotQueue } from './voyage/snapshotQueue';
import { VoyageDirectory } from './voyage/voyageDirectory';
import { VoyageService } from './voyage/voyageService';

interface Environment {
  store: Store;
  connect: Connect;
  inputs: Input[];
  clock: Clock;
  logger: Logger;
}

/** Loads the stored state and wires the gateway's parts together. Nothing is started. */
export const createServices = async (
  options: GatewayOptions,
  { store, connect, inputs, clock, logger }: Environment,
) => {
  const outbox = await loadOutbox(store, options.outboxMaxRecords ?? DEFAULTS.outboxMaxRecords);
  const alerts = new AlertService(store, outbox, await loadTable(store, 'alerts'));
  const seaState = new SeaStateService(store, outbox, await loadTable(store, 'seaState'));
  const snapshots = new SnapshotQueue(
    outbox,
    await loadTable(store, 'recordTimes'),
    await loadTable(store, 'discardedRecords'),
  );
  const voyage = new VoyageService({
    snapshots,
    alerts,
    voyages: await loadTable(store, 'voyage'),
  });
  const intervalsMs = {
    position: options.positionIntervalMs ?? DEFAULTS.positionIntervalMs,
    aisTarget: options.aisIntervalMs ?? DEFAULTS.aisIntervalMs,
    weather: options.weatherIntervalMs ?? DEFAULTS.weatherIntervalMs,
  };
  const reporter = new Reporter({ store, outbox, alerts, voyage, seaState, intervalsMs, clock });
  const { ship } = reporter;
  const shipClock = ship.clock.getTimeMs;
  const chat = new ChatService(store, outbox, await loadTable(store, 'messages'), shipClock);

  const directory = path.resolve(
    options.voyageDirectory ?? path.join(options.dataDirectory, 'voyage'),
  );
  const voyageDirectory = new VoyageDirectory({
    directory,
    fallbackLimitM: options.crossTrackLimitM ?? DEFAULTS.crossTrackLimitM,
    store,
    voyage,
    importHistory: new ImportHistory(await loadTable(store, 'importedFiles')),
    shipClock,
    logger,
  });

  const discardRecovery = new DiscardRecovery({ store, outbox, snapshots, shipClock, clock });
  const uplink = new Uplink({
    connect,
    store,
    outbox,
    clock,
    logger,
    onDiscard: record => discardRecovery.handleDiscard(record),
    onChatMessage: message => {
      // An unconfirmed message is sent again on the next connection.
      chat.receiveMessage(message).catch((error: unknown) => logger.error(getErrorMessage(error)));
    },
  });
  const inputReaders = inputs.map(input => new InputReader(input, clock, logger));

  return {
    store,
    outbox,
    alerts,
    seaState,
    voyage,
    voyageDirectory,
    discardRecovery,
    reporter,
    ship,
    chat,
    uplink,
    inputReaders,
    clock,
    logger,
  };
};

export type Services = Awaited<ReturnType<typeof createServices>>;
