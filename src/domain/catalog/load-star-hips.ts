let starIndexByHip: Map<number, number> | undefined;

/** Hipparcos numbers by star index. A file of their own, so that checking an id parses little. */
export function loadStarHips(): readonly number[] {
  return require('@assets/data/star-hips.json') as number[];
}

export function findStarIndex(hip: number): number | null {
  if (!starIndexByHip) {
    const hips = loadStarHips();
    starIndexByHip = new Map();
    for (let index = 0; index < hips.length; index++) starIndexByHip.set(hips[index]!, index);
  }
  return starIndexByHip.get(hip) ?? null;
}
