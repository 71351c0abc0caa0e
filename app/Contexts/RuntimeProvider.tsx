import { type Runtime, startRuntime } from '@Store/runtime';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, use, useEffect } from 'react';

const RuntimeContext = createContext<Runtime | null>(null);

export function RuntimeProvider({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  useEffect(() => startRuntime(runtime), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

/** The services, the database and the stores. */
export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider');
  return runtime;
}
