import { AppText } from './AppText';

const ARROWS = { up: '↑ ', down: '↓ ', flat: '' } as const;

interface DeltaProps {
  direction: keyof typeof ARROWS;
  /** The words after the arrow, such as "8 vs usual". */
  text: string;
  tone?: 'muted' | 'inverse';
  className?: string;
}

/** A change against a baseline. It has one color in both directions, so that it implies no verdict. */
export function Delta({ direction, text, tone = 'muted', className }: DeltaProps) {
  return (
    <AppText variant="caption" tone={tone} className={className}>
      {ARROWS[direction] + text}
    </AppText>
  );
}
