import { IconButton } from '@Components/IconButton';
import { Column } from '@Components/Layout';
import { NavigationHeader } from '@Components/NavigationHeader';
import { Screen } from '@Components/Screen';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SPACING } from '@Constants/theme';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventList } from './Components/EventList';
import { RoutineList } from './Components/RoutineList';

const SEGMENTS = ['routines', 'events'] as const;

export function RoutinesAndEventsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('routines');
  const showsRoutines = segment === 'routines';
  return (
    <Screen>
      <NavigationHeader
        title={t('common.routinesAndEvents')}
        action={
          <IconButton
            icon="add"
            label={t(showsRoutines ? 'routineEditor.newTitle' : 'eventEditor.newTitle')}
            onPress={() => navigation.navigate(showsRoutines ? 'RoutineEditor' : 'EventEditor')}
          />
        }
      />
      <Column style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs }}>
        <SegmentedControl
          label={t('common.routinesAndEvents')}
          options={SEGMENTS.map((value) => ({ value, label: t(`routinesAndEvents.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </Column>
      {showsRoutines ? <RoutineList /> : <EventList />}
    </Screen>
  );
}
