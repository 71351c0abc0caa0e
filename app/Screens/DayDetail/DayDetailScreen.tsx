import { DayAgenda } from '@Components/DayAgenda/DayAgenda';
import { NavigationHeader } from '@Components/NavigationHeader';
import { Screen, ScreenScrollView } from '@Components/Screen';
import type { RootScreenProps } from '@Types/navigation';

import { DayStepper } from './Components/DayStepper';
import { DaySummaryCard } from './Components/DaySummaryCard';

export function DayDetailScreen({ route, navigation }: RootScreenProps<'DayDetail'>) {
  return (
    <Screen>
      <NavigationHeader
        action={
          <DayStepper
            date={route.params.date}
            onChange={(date) => navigation.setParams({ date })}
          />
        }
      />
      <ScreenScrollView>
        <DayAgenda date={route.params.date} Header={DaySummaryCard} />
      </ScreenScrollView>
    </Screen>
  );
}
