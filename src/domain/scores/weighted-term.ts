/** One term of a weighted sum: `points = part × weight`, with `part` from 0 to 100. */
export interface WeightedTerm {
  part: number;
  weight: number;
  points: number;
}

export function applyWeight(part: number, weight: number): WeightedTerm {
  return { part, weight, points: part * weight };
}
