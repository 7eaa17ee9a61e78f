import { createHash, randomBytes } from 'node:crypto';

export const randomToken = (): string => randomBytes(24).toString('base64url');

/** Everything hashed here is long and random, so a fast hash is as safe as a slow one. */
export const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

export interface ListKeys {
  id: string;
  secret: string;
}

/** The same publish key always gives the same keys. The public id reveals nothing of the secret. */
export const deriveListKeys = (publishKey: string): ListKeys => ({
  id: digest(`id:${publishKey}`).subarray(0, 16).toString('hex'),
  secret: digest(`secret:${publishKey}`).toString('base64url'),
});
