import { Line, Rect } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { usePalette } from '@/theme/PaletteProvider';
import type { PositionedLabel, Size } from '../chart.types';
import { PlotLayer } from './PlotLayer';

const LABEL_OFFSET = 6;

/** Shades the plot up to a dashed marker, whose label goes on the side with more room. */
export function LeadingRegion({ xFraction, label, size }: PositionedLabel & { size: Size }) {
  const palette = usePalette();
  const x = xFraction * size.width;
  const labelStyle =
    xFraction <= 0.5
      ? { left: x + LABEL_OFFSET, right: 0 }
      : { left: 0, right: size.width - x + LABEL_OFFSET, textAlign: 'right' as const };

  return (
    <>
      <PlotLayer size={size}>
        <Rect width={x} height={size.height} fill={palette.muted} fillOpacity={0.12} />
        <Line x1={x} x2={x} y2={size.height} stroke={palette.muted} strokeDasharray="3 4" />
      </PlotLayer>
      <AppText
        variant="footnote"
        hasScaleLimit
        tone="muted"
        className="absolute top-[3px]"
        style={labelStyle}
      >
        {label}
      </AppText>
    </>
  );
}
