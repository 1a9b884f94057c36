/** In ascending order. The bands are fixed, so that a colour means the same count on every map. */
export const EGG_BANDS = [
  {band: 'ZERO', minEggCount: 0, label: '0'},
  {band: 'LOW', minEggCount: 1, label: '1–20'},
  {band: 'MODERATE', minEggCount: 21, label: '21–50'},
  {band: 'HIGH', minEggCount: 51, label: '51–100'},
  {band: 'VERY_HIGH', minEggCount: 101, label: '> 100'},
] as const;

export type EggBand = (typeof EGG_BANDS)[number]['band'] | 'NO_COUNT';

const DESCENDING_BANDS = [...EGG_BANDS].reverse();

export function getEggBand(eggCount: number | null): EggBand {
  const range = DESCENDING_BANDS.find(
    ({minEggCount}) => eggCount !== null && eggCount >= minEggCount,
  );
  return range?.band ?? 'NO_COUNT';
}
