import { once } from 'node:events';
import { formatIssues, SECOND_MS } from '@headland/contract';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { Services } from '../services';
import { applyArrival, applyDestination, type VoyageState } from '../voyage/voyageState';
import { buildBridgeState } from './bridgeState';
import { COMMAND_SCHEMAS, type Command, type CommandName } from './commands';
import { sendError } from './errorReply';

const LONG_POLL_TIMEOUT_MS = SECOND_MS;

/** Adds the page's API. A command is answered once its effect is on disk. */
export const addApiRoutes = (app: FastifyInstance, services: Services): void => {
  const { store, ship, alerts, chat, voyage, seaState } = services;

  // A long poll, since browsers throttle the timers of a page in the background.
  app.get<{ Querystring: { chatRevision?: string } }>('/api/state', async ({ query }) => {
    const state = buildBridgeState(services, query.chatRevision);
    if (state.messages) {
      return state;
    }
    const signal = AbortSignal.timeout(LONG_POLL_TIMEOUT_MS);
    await once(store, 'commit', { signal }).catch(() => undefined);
    return buildBridgeState(services, query.chatRevision);
  });

  const addCommand = <Name extends CommandName>(
    name: Name,
    runCommand: (command: Command<Name>) => Promise<void>,
  ) =>
    app.post(`/api/commands/${name}`, async (request, reply) => {
      const result = v.safeParse(COMMAND_SCHEMAS[name], request.body);
      if (!result.success) {
        return sendError(reply, 'invalidRequest', formatIssues(result.issues));
      }
      await runCommand(result.output);
      return reply.code(204).send();
    });

  const updateVoyage = (applyChange: (state: VoyageState) => VoyageState) =>
    store.runTransaction(transaction =>
      voyage.updateState(transaction, ship.clock.getTimeMs(), applyChange),
    );

  addCommand('raiseEmergency', ({ text }) => alerts.raiseEmergency(text, ship.getAlertContext()));
  addCommand('clearAlert', ({ code }) => alerts.clearAlert(code, ship.getAlertContext()));
  addCommand('sendMessage', async ({ id, body, lastReadIndex }) => {
    await chat.sendMessage(id, body);
    await chat.markRead(lastReadIndex);
  });
  addCommand('markRead', ({ lastIndex }) => chat.markRead(lastIndex));
  addCommand('setDestination', command => updateVoyage(state => applyDestination(state, command)));
  addCommand('markArrival', () =>
    updateVoyage(state => applyArrival(state, ship.ownShip.getCoordinates())),
  );
  addCommand('reportSeaState', heights =>
    seaState.reportObservation({ ...ship.weather.buildRecord(), ...heights }),
  );
};
