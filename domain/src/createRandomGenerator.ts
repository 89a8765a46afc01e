const MODULUS = 2_147_483_647;

/** Returns a Lehmer generator of numbers in [0, 1), seeded by `seedText`. */
export function createRandomGenerator(seedText: string): () => number {
  let state = 7;
  for (let index = 0; index < seedText.length; index += 1) {
    state = ((state + seedText.charCodeAt(index)) * 16_807) % MODULUS;
  }
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}
