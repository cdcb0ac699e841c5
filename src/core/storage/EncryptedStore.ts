import { Emitter } from '../Emitter';
import type { Cipher } from '../services/cryptography';
import type { Services } from '../services/services';
import { TaskQueue } from './TaskQueue';

export type StorageServices = Pick<Services, 'keyValueStore' | 'secureStore' | 'cryptography'>;

const FORMAT_VERSION_PREFIX = '1:';
const QUARANTINE_PREFIX = 'quarantine/';

/** Android cannot read back a row of 2 MB. */
const MAX_VALUE_LENGTH = 2_000_000;

export class ValueTooLargeError extends Error {}

function getKeyPrefix(scope: string): string {
  return `ritu/${scope}/`;
}

function getSecretName(scope: string): string {
  return `ritu.key.${scope}`;
}

/**
 * Named JSON values of one scope (a member's id, or the guest), encrypted with that scope's key.
 * An unreadable value is moved to a quarantine name and then reads as absent.
 */
export class EncryptedStore {
  /** Emits when a value has been quarantined. */
  readonly quarantines = new Emitter();
  private readonly queue = new TaskQueue();
  private isClosed = false;

  private constructor(
    private readonly services: StorageServices,
    private readonly scope: string,
    private readonly cipher: Cipher,
    private readonly names: Set<string>,
  ) {}

  /** Rejects if the key cannot be read; a new key is generated only when none exists. */
  static async open(services: StorageServices, scope: string): Promise<EncryptedStore> {
    const { keyValueStore, secureStore, cryptography } = services;
    const prefix = getKeyPrefix(scope);
    const [storedKey, allKeys] = await Promise.all([
      secureStore.getItem(getSecretName(scope)),
      keyValueStore.getAllKeys(),
    ]);
    const names = allKeys
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
    const key = storedKey ?? (await cryptography.generateKey());
    const cipher = await cryptography.createCipher(key);
    const store = new EncryptedStore(services, scope, cipher, new Set(names));
    if (storedKey === null) {
      // Values written under a lost key fail to decrypt, so reading them quarantines them.
      for (const name of names) if (!name.startsWith(QUARANTINE_PREFIX)) await store.read(name);
      await secureStore.setItem(getSecretName(scope), key);
    }
    return store;
  }

  listNames(prefix: string): string[] {
    return [...this.names].filter((name) => name.startsWith(prefix));
  }

  countQuarantinedValues(): number {
    return this.listNames(QUARANTINE_PREFIX).length;
  }

  read<T>(name: string): Promise<T | undefined> {
    return this.queue.enqueue(async () => {
      if (!this.names.has(name)) return undefined;
      const encodedValue = await this.services.keyValueStore.getItem(this.getKey(name));
      if (encodedValue === null) return undefined;
      try {
        return await this.decode<T>(encodedValue);
      } catch {
        await this.quarantine(name, encodedValue);
        return undefined;
      }
    });
  }

  write(name: string, value: unknown): Promise<void> {
    return this.queue.enqueue(async () => {
      const encodedValue =
        FORMAT_VERSION_PREFIX + (await this.cipher.encrypt(JSON.stringify(value)));
      if (encodedValue.length > MAX_VALUE_LENGTH) {
        throw new ValueTooLargeError(`The value of ${name} exceeds ${MAX_VALUE_LENGTH} characters`);
      }
      await this.setItem(name, encodedValue);
    });
  }

  remove(name: string): Promise<void> {
    return this.queue.enqueue(() => this.removeItem(name));
  }

  /** Rejects later writes, so that a request still in flight cannot overwrite a reopened store. */
  close(): void {
    this.isClosed = true;
  }

  /** Deletes every value and the key. Later writes are rejected. */
  destroy(): Promise<void> {
    return this.queue.enqueue(async () => {
      this.close();
      await this.services.keyValueStore.multiRemove(
        [...this.names].map((name) => this.getKey(name)),
      );
      this.names.clear();
      await this.services.secureStore.removeItem(getSecretName(this.scope));
    });
  }

  private getKey(name: string): string {
    return getKeyPrefix(this.scope) + name;
  }

  private async decode<T>(encodedValue: string): Promise<T> {
    if (!encodedValue.startsWith(FORMAT_VERSION_PREFIX)) throw new Error('Unknown format version');
    return JSON.parse(await this.cipher.decrypt(encodedValue.slice(FORMAT_VERSION_PREFIX.length)));
  }

  private async quarantine(name: string, encodedValue: string): Promise<void> {
    await this.setItem(
      `${QUARANTINE_PREFIX}${this.countQuarantinedValues()}/${name}`,
      encodedValue,
    );
    await this.removeItem(name);
    this.quarantines.emit();
  }

  private async setItem(name: string, encodedValue: string): Promise<void> {
    if (this.isClosed) throw new Error(`Cannot write ${name}: the store is closed`);
    await this.services.keyValueStore.setItem(this.getKey(name), encodedValue);
    this.names.add(name);
  }

  private async removeItem(name: string): Promise<void> {
    await this.services.keyValueStore.removeItem(this.getKey(name));
    this.names.delete(name);
  }
}
