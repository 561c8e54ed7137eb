import type { ExplanationStep } from '@/components/explanation/explanation.types';
import type { ColorName } from '@/theme/palette';

export interface Contribution {
  label: string;
  color: ColorName;
  value: number;
  text: string;
}

/** A score's explanation as text. Without a score it has only `steps`, which describe the method. */
export interface ScoreBreakdown {
  steps: ExplanationStep[];
  total?: { formula: string; note: string };
  /** How this date departs from the usual method. */
  remark?: string;
  /** The terms of a weighted sum. */
  contributions?: Contribution[];
  /** A step that starts from the final number. */
  followUpStep?: ExplanationStep;
}
