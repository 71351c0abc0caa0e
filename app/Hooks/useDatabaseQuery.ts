import { useRuntime } from '@Contexts/RuntimeProvider';
import { useIsFocused } from '@react-navigation/native';
import { type DatabaseQuery, loadQuery } from '@Store/queries';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

/**
 * Loads `query`, and reloads it after a write; an unfocused screen reloads when it regains focus.
 * The previous result stays while new parameters load, and unchanged parts keep their identity.
 */
export function useDatabaseQuery<Parameters, Result>(
  query: DatabaseQuery<Parameters, Result>,
  parameters: Parameters,
): UseQueryResult<Result> {
  const { database } = useRuntime();
  return useQuery<Result>({
    queryKey: [query.name, parameters],
    queryFn: () => loadQuery(database, query, parameters),
    meta: { topics: query.topics },
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}
