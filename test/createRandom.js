/** Creates a seeded generator (mulberry32). `next()` returns a number from 0 up to 1; `pick(items)` returns one item. */
export function createRandom(seed) {
  let state = seed;

  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return { next, pick: (items) => items[Math.floor(next() * items.length)] };
}
