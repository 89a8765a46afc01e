import {createHash, createHmac, randomBytes} from 'node:crypto';
import {compactDecrypt, CompactEncrypt} from 'jose';

/** Returns 256 random bits as URL-safe text. */
export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Hashes a guessable value, such as a code or an address, so that a database copy cannot reveal it. */
export function hashWithKey(value: string, secretKey: string): string {
  return createHmac('sha256', secretKey).update(value).digest('hex');
}

function deriveEncryptionKey(secretKey: string): Buffer {
  return createHmac('sha256', 'provider token encryption')
    .update(secretKey)
    .digest();
}

export function encryptToken(
  token: string,
  secretKey: string,
): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
    .encrypt(deriveEncryptionKey(secretKey));
}

export async function decryptToken(
  encryptedToken: string,
  secretKey: string,
): Promise<string> {
  const {plaintext} = await compactDecrypt(
    encryptedToken,
    deriveEncryptionKey(secretKey),
  );
  return Buffer.from(plaintext).toString();
}
