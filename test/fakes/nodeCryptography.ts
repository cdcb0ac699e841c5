import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type { Cryptography } from '@/core/services/cryptography';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** Real AES-256-GCM in the byte layout of expo-crypto, whose Jest mock is empty. */
export const nodeCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  generateKey: async () => randomBytes(32).toString('hex'),
  async createCipher(hexKey) {
    const key = Buffer.from(hexKey, 'hex');
    return {
      async encrypt(plaintext) {
        const nonce = randomBytes(NONCE_LENGTH);
        const cipher = createCipheriv('aes-256-gcm', key, nonce);
        const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
        return Buffer.concat(parts).toString('base64');
      },
      async decrypt(ciphertext) {
        const bytes = Buffer.from(ciphertext, 'base64');
        const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_LENGTH));
        decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
        const parts = [
          decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)),
          decipher.final(),
        ];
        return Buffer.concat(parts).toString();
      },
    };
  },
};
