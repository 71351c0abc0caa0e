import type { ChangeTopic, Database, Reader } from '@Database/database';
import { QueryCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly ChangeTopic[] };
  }
}

/** Bounds memory: a result that no screen shows is dropped after this time. */
const UNUSED_RESULT_LIFETIME_MS = 30_000;

/** A named read that runs again after a write to any of its `topics`. */
export interface DatabaseQuery<Parameters, Result> {
  name: string;
  topics: readonly ChangeTopic[];
  load(reader: Reader, parameters: Parameters): Promise<Result>;
}

export function defineQuery<Result, Parameters = void>(
  query: DatabaseQuery<Parameters, Result>,
): DatabaseQuery<Parameters, Result> {
  return query;
}

export function loadQuery<Parameters, Result>(
  database: Database,
  query: DatabaseQuery<Parameters, Result>,
  parameters: Parameters,
): Promise<Result> {
  return database.read((reader) => query.load(reader, parameters));
}

export function createQueryClient(
  database: Database,
  reportError: (error: unknown) => void,
): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => reportError(error) }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: UNUSED_RESULT_LIFETIME_MS,
      },
    },
  });
  database.subscribe((change) => {
    void queryClient.invalidateQueries({
      predicate: ({ meta }) => meta?.topics.some((topic) => change.topics.has(topic)) ?? false,
    });
  });
  return queryClient;
}
