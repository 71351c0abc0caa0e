import { IconButton } from '@Components/IconButton';
import { Column } from '@Components/Layout';
import { ReminderBanner } from '@Components/ReminderBanner';
import { ScreenTitle } from '@Components/ScreenTitle';
import { SessionBanner } from '@Components/SessionBanner';
import { useToday } from '@Hooks/useClock';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useNavigation } from '@react-navigation/native';
import type { TodayData } from '@Store/todayQuery';
import { useTranslation } from 'react-i18next';

import { useMissedDayPrompt } from '../hooks/useMissedDayPrompt';
import { MissedDayCard } from './MissedDayCard';
import { ProgressCard } from './ProgressCard';
import { WeekStrip } from './WeekStrip';

interface TodayHeaderProps {
  /** Undefined while loading and after a failed read. */
  data: TodayData | undefined;
  isReloading: boolean;
}

export function TodayHeader({ data, isReloading }: TodayHeaderProps) {
  const { t } = useTranslation();
  const { getDateLabel } = useDateLabels();
  const navigation = useNavigation();
  const today = useToday();
  const prompt = useMissedDayPrompt(data?.unsettled ?? [], isReloading);
  return (
    <Column gap="md">
      <ScreenTitle
        overline={getDateLabel(today)}
        title={t('common.today')}
        action={
          <IconButton
            icon="albums-outline"
            label={t('common.routinesAndEvents')}
            onPress={() => navigation.navigate('RoutinesAndEvents')}
          />
        }
      />
      {data && data.routineCount > 0 && <WeekStrip week={data.week} today={data.today} />}
      {prompt && <MissedDayCard key={prompt.id} prompt={prompt} />}
      {!prompt && data && data.completion.dueCount > 0 && (
        <ProgressCard completion={data.completion} nextRoutine={data.next?.routine} />
      )}
      <SessionBanner />
      <ReminderBanner />
    </Column>
  );
}
