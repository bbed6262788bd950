import type { ApiClient } from './api/apiClient';
import type { NetworkMonitor } from './network/networkMonitor';
import type { Notifier } from './push/notifier';
import type { PushTransport } from './push/pushTransport';
import type { SecretStorage } from './session/secretStorage';
import type { OpenLiveSocket } from './socket/liveSocket';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { SystemSheets } from './system/systemSheets';

export type * from './api/apiClient';
export * from './api/errors';
export type * from './network/networkMonitor';
export type * from './push/notifier';
export type * from './push/pushTransport';
export type * from './session/secretStorage';
export type * from './socket/liveSocket';
export type * from './storage/keyValueStorage';
export type * from './system/systemSheets';

/** Everything outside the app's own code. An entry point builds it and passes it to `App`. */
export interface Services {
  api: ApiClient;
  openLiveSocket: OpenLiveSocket;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  network: NetworkMonitor;
  notifier: Notifier;
  pushTransport: PushTransport;
  systemSheets: SystemSheets;
}
