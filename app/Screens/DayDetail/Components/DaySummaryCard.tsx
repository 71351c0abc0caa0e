import type { AgendaHeaderProps } from '@Components/DayAgenda/DayAgenda';
import { HeroCard } from '@Components/HeroCard';
import { Column, Row } from '@Components/Layout';
import { ProgressRing } from '@Components/ProgressRing';
import { Text } from '@Components/Text';
import { useTheme } from '@Contexts/ThemeProvider';
import { useFormatter } from '@Hooks/useFormatter';
import { BREAKPOINTS, useScaledWidth } from '@Hooks/useScaledWidth';

export function DaySummaryCard({ title, progressLabel, completionRate }: AgendaHeaderProps) {
  const { colors } = useTheme();
  const { formatRate } = useFormatter();
  const hasRoomForRing = useScaledWidth() >= BREAKPOINTS.veryNarrow;
  return (
    <HeroCard>
      <Row gap="lg">
        <Column flex={1} gap="xs">
          <Text
            role="heading"
            accessibilityLiveRegion="polite"
            variant="heading"
            color={colors.onHero}
          >
            {title}
          </Text>
          {progressLabel !== undefined && (
            <Text variant="label" color={colors.onHero}>
              {progressLabel}
            </Text>
          )}
        </Column>
        {completionRate !== null && hasRoomForRing && (
          <ProgressRing
            progress={completionRate}
            size={68}
            thickness={6}
            color={colors.onHero}
            trackColor={colors.heroTrack}
            isAnimated
          >
            <Text variant="label" weight="700" color={colors.onHero} maxFontSizeMultiplier={1.1}>
              {formatRate(completionRate)}
            </Text>
          </ProgressRing>
        )}
      </Row>
    </HeroCard>
  );
}
