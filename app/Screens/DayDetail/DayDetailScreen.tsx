import { DayAgenda } from '@Components/DayAgenda/DayAgenda';
import { IconButton } from '@Components/IconButton';
import { Row } from '@Components/Layout';
import { NavigationHeader } from '@Components/NavigationHeader';
import { Screen, ScreenScrollView } from '@Components/Screen';
import { addDays } from '@Domain/dates';
import type { RootScreenProps } from '@Types/navigation';
import { useTranslation } from 'react-i18next';

import { DaySummaryCard } from './Components/DaySummaryCard';

export function DayDetailScreen({ route, navigation }: RootScreenProps<'DayDetail'>) {
  const { t } = useTranslation();
  const { date } = route.params;
  const shiftDate = (dayCount: number) => navigation.setParams({ date: addDays(date, dayCount) });
  return (
    <Screen>
      <NavigationHeader
        action={
          <Row gap="sm">
            <IconButton icon="arrow-back" label={t('day.previous')} onPress={() => shiftDate(-1)} />
            <IconButton icon="arrow-forward" label={t('day.next')} onPress={() => shiftDate(1)} />
          </Row>
        }
      />
      <ScreenScrollView>
        <DayAgenda date={date} Header={DaySummaryCard} />
      </ScreenScrollView>
    </Screen>
  );
}
