import seedrandom from 'seedrandom';

export function createRandom(seed: string) {
  const getFraction: () => number = seedrandom(seed);
  return {
    hasChance: (probability: number) => getFraction() < probability,
    pickItem: <T>(items: readonly T[]) => items[Math.floor(getFraction() * items.length)],
  };
}

export type Random = ReturnType<typeof createRandom>;
