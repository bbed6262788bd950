export type SecretName = 'session' | 'pendingRevocations';

/** The system's secure storage. */
export interface SecretStorage {
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
