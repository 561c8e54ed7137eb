import type { Sex } from '../records';

/**
 * Mean VO2 max (mL/kg/min) at the midpoint of each age band. Loe H, Rognmo Ø, Saltin B, Wisløff U,
 * PLoS ONE 2013;8(5):e64319, Table 2 (HUNT3).
 */
const NORMS = [
  { age: 25, male: 54.4, female: 43.0 },
  { age: 35, male: 49.1, female: 40.0 },
  { age: 45, male: 47.2, female: 38.4 },
  { age: 55, male: 42.6, female: 34.4 },
  { age: 65, male: 39.2, female: 31.1 },
  { age: 75, male: 35.3, female: 28.3 },
] as const;

interface NormPoint {
  age: number;
  vo2max: number;
}

export interface TableLookup {
  younger: NormPoint;
  older: NormPoint;
  tableAge: number;
}

function getNormPoint(row: (typeof NORMS)[number], sex: Sex | null): NormPoint {
  return { age: row.age, vo2max: sex ? row[sex] : (row.male + row.female) / 2 };
}

export function interpolateAge(vo2max: number, younger: NormPoint, older: NormPoint): number {
  const fraction = (younger.vo2max - vo2max) / (younger.vo2max - older.vo2max);
  return younger.age + fraction * (older.age - younger.age);
}

/** Finds the age whose norm equals `vo2max`, extrapolating along the first and last segments. */
export function lookUpTableAge(vo2max: number, sex: Sex | null): TableLookup {
  const [firstRow, secondRow, ...olderRows] = NORMS;
  let younger = getNormPoint(firstRow, sex);
  let older = getNormPoint(secondRow, sex);
  for (const row of olderRows) {
    if (vo2max >= older.vo2max) break;
    younger = older;
    older = getNormPoint(row, sex);
  }
  return { younger, older, tableAge: interpolateAge(vo2max, younger, older) };
}
