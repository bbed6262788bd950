import { randomBytes, randomInt, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import pLimit from 'p-limit';

/**
 * One of OWASP's equivalent scrypt settings. It needs just over 32 MiB, which glibc returns to the
 * system after each hash. Each thread of the pool would keep a smaller block for ever.
 */
const COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY_BYTES = 64 * 1024 * 1024;
const SALT_BYTES = 16;
const KEY_BYTES = 32;

/** Without the characters that are misread when a password is passed on by hand. */
const ONE_TIME_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

/** Half of Node's thread pool. The other half stays free to inflate uplink frames. */
export const MAX_CONCURRENT_HASHES = 2;
const limitHashing = pLimit(MAX_CONCURRENT_HASHES);

const deriveKey = (password: string, salt: Buffer, cost: ScryptOptions): Promise<Buffer> =>
  new Promise((resolve, reject) => {
    const options = { ...cost, maxmem: MAX_MEMORY_BYTES };
    // Keyboards differ in how they compose accented and full-width characters.
    scrypt(password.normalize('NFKC'), salt, KEY_BYTES, options, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });

const formatHash = (salt: Buffer, key: Buffer): string =>
  ['scrypt', COST.N, COST.r, COST.p, salt.toString('base64'), key.toString('base64')].join('$');

/** Matches no password. Verifying it makes an unknown e-mail address cost the usual time. */
export const UNMATCHABLE_HASH = formatHash(randomBytes(SALT_BYTES), randomBytes(KEY_BYTES));

export const hashPassword = async (password: string): Promise<string> => {
  const salt = randomBytes(SALT_BYTES);
  return formatHash(salt, await limitHashing(deriveKey, password, salt, COST));
};

export const verifyPassword = async (password: string, passwordHash: string): Promise<boolean> => {
  const [, N, r, p, salt = '', expectedKey = ''] = passwordHash.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const key = await limitHashing(deriveKey, password, Buffer.from(salt, 'base64'), cost);
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64'));
};

export const generateOneTimePassword = (): string => {
  const pickCharacter = () => ONE_TIME_ALPHABET.charAt(randomInt(ONE_TIME_ALPHABET.length));
  const generateGroup = () => Array.from({ length: 4 }, pickCharacter).join('');
  return Array.from({ length: 3 }, generateGroup).join('-');
};
