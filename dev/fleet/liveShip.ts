import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS, type ChatMessage } from '@headland/contract';
import { composeChatReply } from '../simulation';
import { ShipClient } from '../stack';
import { printShipError, type SimulatedShip } from './simulatedShip';
import { buildTelemetryRecords, buildVoyageRecords } from './uplinkRecords';

const REPORT_INTERVAL_MS = 5 * SECOND_MS;
/** With its initial data age, this keeps the delayed ship under the 60 minutes that turn it grey. */
const DELAYED_REPORT_INTERVAL_MS = 39 * MINUTE_MS;
const REPLY_DELAY_MS = 2 * SECOND_MS;

/** Reports what `ship` does after `startMs`, and answers messages from shore, until closed. */
export const startLiveShip = (ship: SimulatedShip, serverUrl: string, startMs: number) => {
  const { simulation, definition, dataAgeMs } = ship;
  const stopController = new AbortController();
  let reportedUntilMs = startMs;
  let hasPrintedError = false;

  const printFirstError = (error: unknown) => {
    if (!hasPrintedError && !stopController.signal.aborted) {
      hasPrintedError = true;
      printShipError(ship, error);
    }
  };

  const answerMessage = async (message: ChatMessage) => {
    await client.confirmMessage(message);
    await sleep(REPLY_DELAY_MS, undefined, { signal: stopController.signal });
    await client.sendMessage(composeChatReply(message.body, simulation.computeFix(Date.now())));
  };

  const sendReport = async () => {
    const untilMs = Date.now() - dataAgeMs;
    const isNewVoyage =
      simulation.computeVoyage(untilMs).destination !==
      simulation.computeVoyage(reportedUntilMs).destination;
    await client.sendRecords([
      ...buildTelemetryRecords(simulation, reportedUntilMs, untilMs),
      ...(isNewVoyage ? buildVoyageRecords(simulation, untilMs) : []),
    ]);
    reportedUntilMs = untilMs;
  };

  const client = new ShipClient(
    serverUrl,
    ship.unitKey,
    message => void answerMessage(message).catch(printFirstError),
  );
  const reportTimer = setInterval(
    () => void sendReport().catch(printFirstError),
    definition.reporting === 'delayed' ? DELAYED_REPORT_INTERVAL_MS : REPORT_INTERVAL_MS,
  );

  return {
    close: () => {
      stopController.abort();
      clearInterval(reportTimer);
      return client.close();
    },
  };
};
