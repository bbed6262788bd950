import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The headless task that receives each `PushSocketEvent`. `PushTaskRunner.kt` starts it. */
export const PUSH_SOCKET_TASK_NAME = 'PushSocketEvent';

export type PushSocketOptions = {
  /** Returned with each event, so that the events of an earlier `start` can be recognised. */
  registrationId: string;
  url: string;
  credential: string;
  /** Sent on connecting and then every `pingIntervalMs`. The socket fails if nothing comes back. */
  pingText: string;
  /** The answer to `pingText`, which is not reported as a message. */
  pongText: string;
  pingIntervalMs: number;
};

export type DisconnectedEvent = {
  type: 'disconnected';
  registrationId: string;
  /** 1006 if the connection failed without a close frame. */
  closeCode: number;
  /** The number of consecutive failures, including this one. */
  failureCount: number;
  /** The time since the last contact with the server, or since the service started. */
  downtimeMs: number;
};

export type PushSocketEvent =
  | { type: 'connected'; registrationId: string }
  | { type: 'message'; registrationId: string; text: string }
  | DisconnectedEvent;

export interface Spec extends TurboModule {
  /** Stores `options` and starts the foreground service, which restarts until `stop` is called. */
  start(options: PushSocketOptions): Promise<void>;
  /** Stops the service and deletes the stored options. */
  stop(): Promise<void>;
  /** Resolves with null after `stop`. */
  getRegistrationId(): Promise<string | null>;
  /** Drops `text` while the socket is closed. */
  sendText(text: string): void;
  /** Opens a new connection after `delayMs`, replacing the current one. Wakes a sleeping phone. */
  scheduleReconnect(delayMs: number): void;
}

export const getPushSocketModule = (): Spec =>
  TurboModuleRegistry.getEnforcing<Spec>('PushSocketAndroid');
