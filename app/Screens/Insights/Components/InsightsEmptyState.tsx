import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

export function InsightsEmptyState({ hasRoutines }: { hasRoutines: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState title={t('insights.empty.title')} message={t('insights.empty.message')}>
      {hasRoutines ? (
        <Button
          label={t('insights.empty.openToday')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
        />
      ) : (
        <Button
          icon="add"
          label={t('insights.empty.createRoutine')}
          onPress={() => navigation.navigate('RoutineEditor')}
        />
      )}
    </EmptyState>
  );
}
