import {z} from 'zod';

export const STORE_KEY_PATHS = {wrap: '/store-key/wrap', unwrap: '/store-key/unwrap'} as const;

export const MAX_WRAPPED_KEYS = 20;

/** A key is given back only this soon after a sign-in with the password. */
export const UNWRAP_WITHIN_MS = 30 * 60_000;

/** A sealed value is a nonce, AES-256-GCM's ciphertext and its tag, in that order. */
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

/** The SHA-256 of this text is the key under which a store's key is wrapped. */
export const wrappingText = (secret: string) => `store key/${secret}`;

export const storeKeySchema = z.object({key: z.base64().length(44)});

export const wrappedKeysSchema = z.object({
  wrappedKeys: z.array(z.base64().max(200)).max(MAX_WRAPPED_KEYS),
});

export const unwrapReplySchema = storeKeySchema
  .partial()
  .describe(
    'Empty if none of them was wrapped for the caller, under a secret that the server has.',
  );

export type WrappedKeys = z.output<typeof wrappedKeysSchema>;
export type UnwrapReply = z.output<typeof unwrapReplySchema>;
