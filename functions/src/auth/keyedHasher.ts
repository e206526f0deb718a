import { createHmac } from 'node:crypto';

/** `getKey` is called for each hash, because a secret has no value until a function runs. */
export function createKeyedHasher(getKey: () => string) {
  function computeHash(...parts: string[]): string {
    return createHmac('sha256', getKey()).update(JSON.stringify(parts)).digest('hex');
  }
  return {
    hashAddress: (email: string) => computeHash('address', email),
    hashCode: (email: string, code: string) => computeHash('code', email, code),
    hashClient: (client: string) => computeHash('client', client),
  };
}
