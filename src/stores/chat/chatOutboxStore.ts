import {
  ChatBodySchema,
  ChatRejectionCodeSchema,
  formatTimestamp,
  SECOND_MS,
  type ChatMessage,
} from '@headland/contract';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { createStore } from 'zustand';
import type { StoreContext } from '../storeContext';
import type { ClockStore } from '../sync/clockStore';
import type { LiveConnection } from '../sync/liveConnection';

const OUTBOX_ENTRY = 'chatOutbox';
const ACCEPTANCE_TIMEOUT_MS = 30 * SECOND_MS;

const SendFailureSchema = v.picklist([...ChatRejectionCodeSchema.options, 'timeout']);
export type SendFailure = v.InferOutput<typeof SendFailureSchema>;

const UnsentMessageSchema = v.object({
  clientId: v.string(),
  vesselId: v.string(),
  body: v.string(),
  sentAt: v.string(),
  /** Null while the message is pending. */
  failure: v.nullable(SendFailureSchema),
});
export type UnsentMessage = v.InferOutput<typeof UnsentMessageSchema>;

const OutboxSchema = v.object({
  /** Messages that the server has not accepted, oldest first. */
  unsentMessages: v.array(UnsentMessageSchema),
  /** By vessel id. */
  drafts: v.record(v.string(), v.string()),
});
type Outbox = v.InferOutput<typeof OutboxSchema>;

export interface ChatOutboxState extends Outbox {
  hydrate: () => Promise<void>;
  setDraft: (vesselId: string, text: string) => void;
  /** Does nothing if the draft is not a valid message. */
  sendDraft: (vesselId: string) => void;
  retry: (clientId: string) => void;
  discard: (clientId: string) => void;
  resendPending: () => void;
  markFailed: (clientId: string, failure: SendFailure) => void;
  /** Removes the unsent messages that are among `messages`, even ones that have failed. */
  removeAccepted: (messages: readonly ChatMessage[]) => void;
  retainVessels: (vesselIds: ReadonlySet<string>) => void;
}

export const createChatOutboxStore = (
  { cache, signal }: StoreContext,
  live: LiveConnection,
  clock: ClockStore,
) =>
  createStore<ChatOutboxState>()((set, get) => {
    const timers = new Map<string, ReturnType<typeof setTimeout>>();
    signal.addEventListener('abort', () => timers.forEach(timer => clearTimeout(timer)));

    const saveOutbox = (change: Partial<Outbox>) => {
      set(change);
      const { unsentMessages, drafts } = get();
      cache.write(OUTBOX_ENTRY, { unsentMessages, drafts });
    };

    const stopTimer = (clientId: string) => {
      clearTimeout(timers.get(clientId));
      timers.delete(clientId);
    };

    const setFailure = (clientId: string, failure: SendFailure | null) => {
      stopTimer(clientId);
      saveOutbox({
        unsentMessages: get().unsentMessages.map(message =>
          message.clientId === clientId ? { ...message, failure } : message,
        ),
      });
    };

    const removeWhere = (isRemoved: (message: UnsentMessage) => boolean) => {
      const removed = get().unsentMessages.filter(isRemoved);
      if (removed.length > 0) {
        removed.forEach(message => stopTimer(message.clientId));
        saveOutbox({ unsentMessages: get().unsentMessages.filter(message => !isRemoved(message)) });
      }
    };

    const sendFrame = ({ vesselId, body, clientId }: UnsentMessage) =>
      live.send({ type: 'chat.send', vesselId, body, clientId });

    const startAttempt = (message: UnsentMessage) => {
      const timer = setTimeout(
        () => setFailure(message.clientId, 'timeout'),
        ACCEPTANCE_TIMEOUT_MS,
      );
      timers.set(message.clientId, timer);
      sendFrame(message);
    };

    return {
      unsentMessages: [],
      drafts: {},
      markFailed: setFailure,

      hydrate: async () => {
        const outbox = await cache.read(OUTBOX_ENTRY, OutboxSchema);
        if (outbox) {
          const unsentMessages = outbox.unsentMessages.map(message => ({
            ...message,
            failure: message.failure ?? 'timeout',
          }));
          set({ drafts: outbox.drafts, unsentMessages });
        }
      },

      setDraft: (vesselId, text) => saveOutbox({ drafts: { ...get().drafts, [vesselId]: text } }),

      sendDraft: vesselId => {
        const { [vesselId]: draft, ...drafts } = get().drafts;
        const body = v.safeParse(ChatBodySchema, draft);
        if (body.success) {
          const message = {
            clientId: createUuid(),
            vesselId,
            body: body.output,
            sentAt: formatTimestamp(clock.getState().readNowMs()),
            failure: null,
          };
          saveOutbox({ drafts, unsentMessages: [...get().unsentMessages, message] });
          startAttempt(message);
        }
      },

      retry: clientId => {
        const message = get().unsentMessages.find(candidate => candidate.clientId === clientId);
        if (message) {
          setFailure(clientId, null);
          startAttempt(message);
        }
      },

      discard: clientId => removeWhere(message => message.clientId === clientId),

      resendPending: () =>
        get()
          .unsentMessages.filter(message => message.failure === null)
          .forEach(sendFrame),

      removeAccepted: messages =>
        removeWhere(unsent => messages.some(message => message.clientId === unsent.clientId)),

      retainVessels: vesselIds => {
        removeWhere(message => !vesselIds.has(message.vesselId));
        const drafts = Object.entries(get().drafts).filter(([vesselId]) => vesselIds.has(vesselId));
        saveOutbox({ drafts: Object.fromEntries(drafts) });
      },
    };
  });

export type ChatOutboxStore = ReturnType<typeof createChatOutboxStore>;
