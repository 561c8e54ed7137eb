import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { PositionedLabel, Size } from '../chart.types';
import { fitLabels, LABEL_LINE_HEIGHT } from '../geometry/label-layout';
import { LabelRow } from './LabelRow';
import { TouchLayer, type ChartSelection } from './TouchLayer';
import { useMeasuredSize } from './useMeasuredSize';

interface ChartFrameProps {
  summary: string;
  height?: number;
  isEmpty: boolean;
  xTicks: readonly PositionedLabel[];
  /** Labels of the evenly spaced grid lines, top to bottom, shown on the right. */
  gridLabels?: readonly string[];
  /** Labels of equal lanes, top to bottom, shown on the left. */
  laneLabels?: readonly string[];
  getSelection: (xFraction: number) => ChartSelection | null;
  renderPlot: (size: Size) => ReactNode;
}

/** The axes, grid, touch layer and spoken summary around a plot. */
export function ChartFrame({
  summary,
  height = 150,
  isEmpty,
  xTicks,
  gridLabels = [],
  laneLabels = [],
  getSelection,
  renderPlot,
}: ChartFrameProps) {
  const [frameSize, frameProps] = useMeasuredSize({ tracksHeight: false });
  const [{ width, height: lineHeight }, labelRowProps] = useMeasuredSize();
  const rowCount = Math.max(gridLabels.length - 1, laneLabels.length);
  const size = { width, height: Math.max(height, rowCount * lineHeight) };
  const hasLanes = laneLabels.length > 0;
  const bubbleBounds = { left: hasLanes ? width - frameSize.width : 0, width: frameSize.width };
  const gridLabelOverhang = gridLabels.length > 0 ? lineHeight / 2 : 0;

  return (
    <View {...frameProps} accessible role="img" aria-label={summary} className="flex-row gap-[8px]">
      {hasLanes && (
        <View className="justify-around" style={{ height: size.height }}>
          {laneLabels.map(renderAxisLabel)}
        </View>
      )}
      <View className="z-10 flex-1" style={{ paddingTop: gridLabelOverhang, gap: lineHeight / 2 }}>
        <View style={{ height: size.height }}>
          {isEmpty ? <EmptyPlot /> : <Grid lineCount={gridLabels.length} />}
          {!isEmpty && width > 0 && (
            <>
              <View className="pointer-events-none absolute inset-0">{renderPlot(size)}</View>
              <TouchLayer size={size} bubbleBounds={bubbleBounds} getSelection={getSelection} />
            </>
          )}
        </View>
        <LabelRow
          {...labelRowProps}
          boxes={fitLabels(xTicks, width, lineHeight / LABEL_LINE_HEIGHT)}
        />
      </View>
      {gridLabels.length > 0 && (
        <View className="items-end justify-between" style={{ height: size.height + lineHeight }}>
          {gridLabels.map(renderAxisLabel)}
        </View>
      )}
    </View>
  );
}

function renderAxisLabel(label: string, index: number) {
  return (
    <AppText key={index} variant="footnote" hasScaleLimit tone="muted">
      {label}
    </AppText>
  );
}

function Grid({ lineCount }: { lineCount: number }) {
  return (
    <View className="-my-[0.5px] flex-1 justify-between">
      {Array.from({ length: lineCount }, (_, index) => (
        <View key={index} className="h-px bg-separator opacity-80" />
      ))}
    </View>
  );
}

function EmptyPlot() {
  return (
    <View className="flex-1 items-center justify-center rounded-2xl border border-dashed border-separator">
      <AppText variant="caption" tone="muted" className="text-center">
        Nothing recorded
      </AppText>
    </View>
  );
}
