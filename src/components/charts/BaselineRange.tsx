import { View } from 'react-native';
import { Circle, Rect } from 'react-native-svg';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';
import type { ValueRange } from './chart.types';
import { LabelRow } from './frame/LabelRow';
import { PlotLayer } from './frame/PlotLayer';
import { useMeasuredSize } from './frame/useMeasuredSize';
import { getBandLabelBoxes, getTrackRange } from './geometry/baseline-layout';
import { LABEL_LINE_HEIGHT } from './geometry/label-layout';
import { getFraction } from './geometry/scale';

const TRACK_HEIGHT = 12;
const TRACK_RADIUS = TRACK_HEIGHT / 2;

interface BaselineRangeProps {
  /** Null draws the band without a dot. */
  value: number | null;
  /** Mean − SD to mean + SD. */
  band: ValueRange;
  color: ColorName;
  summary: string;
  formatValue: (value: number) => string;
}

export function BaselineRange({ value, band, color, summary, formatValue }: BaselineRangeProps) {
  const palette = usePalette();
  const [{ width, height: lineHeight }, labelRowProps] = useMeasuredSize();
  const range = getTrackRange(band, value);
  const edges = [band.min, band.max].map((edge) => ({
    xFraction: getFraction(edge, range),
    label: formatValue(edge),
  }));
  const bandFraction = getFraction(band.max, range) - getFraction(band.min, range);
  const bandWidth = Math.max(bandFraction * width, TRACK_HEIGHT);

  return (
    <View accessible role="img" aria-label={summary} className="gap-[8px] pt-[4px]">
      <View style={{ height: TRACK_HEIGHT }}>
        <PlotLayer size={{ width, height: TRACK_HEIGHT }}>
          <Rect width={width} height={TRACK_HEIGHT} rx={TRACK_RADIUS} fill={palette.raised} />
          <Rect
            x={(width - bandWidth) / 2}
            width={bandWidth}
            height={TRACK_HEIGHT}
            rx={TRACK_RADIUS}
            fill={palette[color]}
            fillOpacity={0.36}
          />
          {value !== null && (
            <Circle
              cx={getFraction(value, range) * width}
              cy={TRACK_RADIUS}
              r={9}
              fill={palette[color]}
              stroke={palette.surface}
              strokeWidth={4}
            />
          )}
        </PlotLayer>
      </View>
      <LabelRow
        {...labelRowProps}
        boxes={getBandLabelBoxes(edges, width, lineHeight / LABEL_LINE_HEIGHT)}
      />
    </View>
  );
}
