import type { SecretName, SecretStorage } from '../../../src/services';

export class InMemorySecrets implements SecretStorage {
  readonly entries = new Map<SecretName, string>();

  read(name: SecretName): Promise<string | null> {
    return Promise.resolve(this.entries.get(name) ?? null);
  }

  write(name: SecretName, value: string): Promise<void> {
    this.entries.set(name, value);
    return Promise.resolve();
  }

  remove(name: SecretName): Promise<void> {
    this.entries.delete(name);
    return Promise.resolve();
  }
}
