import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Column } from '@Components/Layout';
import { ListGroup, ListRow } from '@Components/ListRow';
import { QueryFallback } from '@Components/QueryFallback';
import { type ReorderableItem, ReorderableList } from '@Components/ReorderableList';
import { ReorderHint } from '@Components/ReorderHint';
import { useScrollContentStyle } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { SPACING } from '@Constants/theme';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useFormatter } from '@Hooks/useFormatter';
import { useNavigation } from '@react-navigation/native';
import { moveRoutine } from '@Store/routineActions';
import { routineCatalogQuery } from '@Store/routineQueries';
import { useTranslation } from 'react-i18next';

import {
  createRoutineListItems,
  getPositionAfter,
  type RoutineListItem,
} from '../routineListItems';
import { RoutineListRow } from './RoutineListRow';

function RoutineListCell({ item, ...dragState }: ReorderableItem<RoutineListItem>) {
  const { t } = useTranslation();
  if (item.kind === 'routine') return <RoutineListRow routine={item.routine} {...dragState} />;
  return (
    <Column style={{ paddingVertical: SPACING.sm }}>
      <SectionHeader
        title={item.category?.name ?? t('common.uncategorized')}
        detail={t('categories.routineCount', { count: item.routineCount })}
      />
    </Column>
  );
}

function renderItem(props: ReorderableItem<RoutineListItem>) {
  return <RoutineListCell {...props} />;
}

export function RoutineList() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { runAction } = useActionRunner();
  const navigation = useNavigation();
  const contentStyle = useScrollContentStyle();
  const query = useDatabaseQuery(routineCatalogQuery, undefined);
  if (!query.isSuccess) return <QueryFallback query={query} />;

  async function saveMove(item: RoutineListItem, reordered: RoutineListItem[]) {
    const previousItem = reordered[reordered.indexOf(item) - 1];
    if (item.kind !== 'routine' || !previousItem) return false;
    const move = { routineId: item.routine.id, ...getPositionAfter(previousItem) };
    return runAction((runtime) => moveRoutine(runtime, move));
  }

  return (
    <ReorderableList
      items={createRoutineListItems(query.data)}
      getKey={({ key }) => key}
      renderItem={renderItem}
      minIndex={1}
      onMove={saveMove}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <ListGroup>
          <ListRow
            icon="pricetags"
            title={t('categories.title')}
            value={formatNumber(query.data.categories.length)}
            onPress={() => navigation.navigate('CategoryManager')}
          />
        </ListGroup>
      }
      ListFooterComponent={query.data.routines.length > 1 ? <ReorderHint /> : null}
      ListEmptyComponent={
        <EmptyState
          title={t('routinesAndEvents.noRoutinesTitle')}
          message={t('routinesAndEvents.noRoutinesMessage')}
        >
          <Button
            label={t('routinesAndEvents.createRoutine')}
            onPress={() => navigation.navigate('RoutineEditor')}
          />
        </EmptyState>
      }
    />
  );
}
