import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { SPACING } from '@Constants/theme';
import { isInRange } from '@Domain/dates';
import type { ChartBar } from '@Domain/periodSummary';
import { useToday } from '@Hooks/useClock';
import type { PeriodKind } from '@Types/insights';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { useChartLabels } from '../hooks/useChartLabels';
import { BAR_HEIGHT, BarShape } from './BarShape';

/** The share of a bar's column that the bar fills. */
const BAR_WIDTH_RATIO = 0.68;
const AXIS_LABEL_WIDTH = 48;
const AXIS_HEIGHT = 26;
const DRAG_ACTIVATION_DISTANCE = 8;

interface BarChartProps {
  kind: PeriodKind;
  bars: ChartBar[];
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

export function BarChart({ kind, bars, selectedIndex, onSelect }: BarChartProps) {
  const today = useToday();
  const { getAxisLabel, getBarAccessibilityLabel } = useChartLabels(kind);
  const [width, setWidth] = useState(0);
  const [hasDragged, setHasDragged] = useState(false);
  const columnWidth = width / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  // The first and last bars touch the edges, so that they align with the text above.
  const getBarX = (index: number) => (index * (width - barWidth)) / (bars.length - 1);

  // A month's bars are narrower than a touch target, so dragging across them selects too.
  const dragGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .runOnJS(true)
    .onStart(() => setHasDragged(true))
    .onUpdate(({ x }) => {
      const index = Math.floor(x / columnWidth);
      const bar = bars[index];
      if (bar && bar.range.start <= today && index !== selectedIndex) onSelect(index);
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View aria-hidden style={styles.drawing}>
          <Svg key={kind} width={width} height={BAR_HEIGHT}>
            {bars.map(({ completion }, index) => (
              <BarShape
                key={index}
                x={getBarX(index)}
                width={barWidth}
                rate={completion.completionRate}
                isDimmed={selectedIndex !== null && index !== selectedIndex}
              />
            ))}
          </Svg>
          {bars.map((bar, index) => {
            const label = getAxisLabel(bar, index);
            if (label === null) return null;
            const isToday = kind !== 'quarter' && isInRange(today, bar.range);
            const left = getBarX(index) + (barWidth - AXIS_LABEL_WIDTH) / 2;
            return (
              <Text
                key={index}
                variant="caption"
                weight={isToday ? '700' : '500'}
                isMuted={!isToday}
                isCentered
                maxFontSizeMultiplier={1.3}
                style={[styles.axisLabel, { left }]}
              >
                {label}
              </Text>
            );
          })}
        </View>
        {bars.map((bar, index) => (
          <Touchable
            key={bar.range.start}
            aria-label={getBarAccessibilityLabel(bar)}
            disabled={bar.range.start > today}
            onPressIn={() => setHasDragged(false)}
            onPress={() => {
              // The release that ends a drag is not a tap on the bar where it began.
              if (!hasDragged) onSelect(index === selectedIndex ? null : index);
              setHasDragged(false);
            }}
            style={styles.column}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: BAR_HEIGHT + AXIS_HEIGHT },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  column: { flex: 1 },
  axisLabel: { position: 'absolute', top: BAR_HEIGHT + SPACING.sm, width: AXIS_LABEL_WIDTH },
});
