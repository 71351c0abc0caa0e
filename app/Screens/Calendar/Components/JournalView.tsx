import { QueryFallback } from '@Components/QueryFallback';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { routineCatalogQuery } from '@Store/routineQueries';
import type { JournalFilter } from '@Types/journal';
import { useMemo } from 'react';

import { JournalFilterChips } from './JournalFilterChips';
import { JournalList } from './JournalList';

interface JournalViewProps {
  filter: JournalFilter;
  onChangeFilter: (filter: JournalFilter) => void;
}

export function JournalView({ filter: requestedFilter, onChangeFilter }: JournalViewProps) {
  const catalogQuery = useDatabaseQuery(routineCatalogQuery, undefined);
  const routines = catalogQuery.data?.routines;
  // The filter can name a routine that has since been deleted.
  const routineId = routines?.find(({ id }) => id === requestedFilter.routineId)?.id;
  const filter = useMemo(() => ({ ...requestedFilter, routineId }), [requestedFilter, routineId]);

  if (!routines) return <QueryFallback query={catalogQuery} />;
  return (
    <>
      {routines.length > 0 && (
        <JournalFilterChips routines={routines} filter={filter} onChange={onChangeFilter} />
      )}
      <JournalList routines={routines} filter={filter} onChangeFilter={onChangeFilter} />
    </>
  );
}
