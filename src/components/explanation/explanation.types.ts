export interface ExplanationRow {
  label: string;
  /** An input such as "52 ms", or a formula with its result such as "65 × 40% = 26". */
  value: string;
}

export interface ExplanationStep {
  title: string;
  /** The step's share of the total, such as "40%". */
  weight?: string;
  /** Plain sentences, shown above the rows. */
  note?: string;
  rows?: readonly ExplanationRow[];
  result?: ExplanationRow;
}
