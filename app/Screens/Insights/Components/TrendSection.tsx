import { Column, Row } from '@Components/Layout';
import { ListGroup } from '@Components/ListRow';
import { RoutineIcon } from '@Components/RoutineIcon';
import { SectionHeader } from '@Components/SectionHeader';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { TrendBadge } from '@Components/TrendBadge';
import { SPACING } from '@Constants/theme';
import { BREAKPOINTS, useScaledWidth } from '@Hooks/useScaledWidth';
import { useTrendLabels } from '@Hooks/useTrendLabels';
import { useNavigation } from '@react-navigation/native';
import type { RoutineTrend } from '@Store/insightQueries';
import type { Period } from '@Types/insights';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

function TrendRow({ routine, trend, period }: RoutineTrend & { period: Period }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRatesLabel } = useTrendLabels();
  const rates = getRatesLabel(trend);
  const isBadgeInline = useScaledWidth() >= BREAKPOINTS.narrow;
  const badge = <TrendBadge label={trend.label} />;
  return (
    <Touchable
      aria-label={t('insights.trends.row', {
        name: routine.name,
        label: t(`trend.${trend.label}`),
        rates,
      })}
      style={styles.row}
      onPress={() =>
        navigation.navigate('RoutineDetail', { routineId: routine.id, trendPeriod: period })
      }
    >
      <RoutineIcon routine={routine} />
      <Column flex={1}>
        <Text variant="row">{routine.name}</Text>
        <Text variant="caption" isMuted>
          {rates}
        </Text>
        {!isBadgeInline && <Row style={styles.stackedBadge}>{badge}</Row>}
      </Column>
      {isBadgeInline && badge}
    </Touchable>
  );
}

export function TrendSection({ period, trends }: { period: Period; trends: RoutineTrend[] }) {
  const { t } = useTranslation();
  const { getComparisonLabel } = useTrendLabels();
  return (
    <>
      <SectionHeader title={t('insights.trends.title')} detail={getComparisonLabel(period)} />
      <ListGroup>
        {trends.map((item) => (
          <TrendRow key={item.routine.id} period={period} {...item} />
        ))}
        {trends.length === 0 && (
          <Text isMuted style={styles.row}>
            {t('insights.trends.empty')}
          </Text>
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  stackedBadge: { paddingTop: SPACING.xs },
});
