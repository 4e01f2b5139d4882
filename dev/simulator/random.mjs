import { createHash } from 'node:crypto';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Random values that depend only on the text `seed`. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(createHash('sha256').update(seed).digest().readInt32BE());
  const getFraction = () => uniformFloat32(generator);
  return {
    getFraction,
    /** Both bounds are inclusive. */
    getInteger: (min, max) => uniformInt(generator, min, max),
    hasChance: (probability) => getFraction() < probability,
    pickItem: (items) => items[Math.floor(getFraction() * items.length)],
    /** Prefers the first items, as guests prefer the best sellers. */
    pickPopularItem: (items) => items[Math.floor(getFraction() ** 1.8 * items.length)],
  };
}
