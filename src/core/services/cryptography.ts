import { toByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

/** AES-256-GCM. Ciphertext is the base64 of nonce, encrypted bytes and tag. */
export interface Cipher {
  encrypt(plaintext: string): Promise<string>;
  decrypt(ciphertext: string): Promise<string>;
}

export interface Cryptography {
  createUuid(): string;
  /** Resolves to a new key in hexadecimal. */
  generateKey(): Promise<string>;
  createCipher(hexKey: string): Promise<Cipher>;
}

export function createDeviceCryptography(): Cryptography {
  return {
    createUuid: randomUUID,
    generateKey: async () => (await AESEncryptionKey.generate()).encoded('hex'),
    async createCipher(hexKey) {
      const key = await AESEncryptionKey.import(hexKey, 'hex');
      return {
        async encrypt(plaintext) {
          const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
          return sealedData.combined('base64');
        },
        async decrypt(ciphertext) {
          // On Android, `fromCombined` accepts bytes but not the base64 that its type allows.
          const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
          const bytes = await aesDecryptAsync(sealedData, key);
          // Before Android 10, `bytes` ends in as many zeros as the tag is long.
          const plaintextSize = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
          return new TextDecoder().decode(bytes.subarray(0, plaintextSize));
        },
      };
    },
  };
}
