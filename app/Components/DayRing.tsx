import { useTheme } from '@Contexts/ThemeProvider';
import type { Completion } from '@Domain/completion';
import { getDayOfMonth } from '@Domain/dates';
import type { DateString } from '@Types/entities';

import { Column } from './Layout';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

const RING_GAP = 5;

interface DayRingProps {
  date: DateString;
  /** A day with no completion rate, such as a future day, has no ring. */
  completionRate: Completion['completionRate'];
  isHighlighted?: boolean;
  size?: number;
}

/** A day number inside its completion ring, for the week strip and the month grid. */
export function DayRing({ date, completionRate, isHighlighted, size = 38 }: DayRingProps) {
  const { colors } = useTheme();
  const discSize = size - RING_GAP * 2;
  const textColor = completionRate === null ? colors.textMuted : colors.text;
  const dayNumber = (
    <Column
      align="center"
      justify="center"
      style={[
        { width: discSize, height: discSize, borderRadius: discSize / 2 },
        isHighlighted && { backgroundColor: colors.accent },
      ]}
    >
      <Text
        variant="caption"
        weight={isHighlighted ? '700' : '500'}
        color={isHighlighted ? colors.onAccent : textColor}
        maxFontSizeMultiplier={1.3}
      >
        {getDayOfMonth(date)}
      </Text>
    </Column>
  );
  return completionRate === null ? (
    <Column style={{ padding: RING_GAP }}>{dayNumber}</Column>
  ) : (
    <ProgressRing progress={completionRate} size={size}>
      {dayNumber}
    </ProgressRing>
  );
}
