export interface Random {
  /** Returns a uniform value in [min, max). */
  getUniform(min?: number, max?: number): number;
  /** Returns a standard normal value. */
  getNormal(): number;
  createUuid(): string;
}

/** A seeded generator (mulberry32, public domain). */
export function createRandom(seed: number): Random {
  let state = seed;

  function getUniform(min = 0, max = 1): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + ((max - min) * ((bits ^ (bits >>> 14)) >>> 0)) / 2 ** 32;
  }

  return {
    getUniform,
    getNormal: () => Math.sqrt(-2 * Math.log(1 - getUniform())) * Math.cos(2 * Math.PI * getUniform()),
    createUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(getUniform(0, 16)).toString(16)),
  };
}
