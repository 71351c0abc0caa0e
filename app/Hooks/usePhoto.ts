import { useRuntime } from '@Contexts/RuntimeProvider';
import type { Runtime } from '@Store/runtime';
import { useQuery } from '@tanstack/react-query';

export type PhotoState =
  { status: 'available'; uri: string } | { status: 'loading' | 'waitingForUpload' | 'unavailable' };

async function loadPhoto({ services }: Runtime, key: string): Promise<PhotoState> {
  const uri = await services.photoFiles.getUri(key);
  return uri ? { status: 'available', uri } : { status: 'unavailable' };
}

/** The photo's file. A signed-in device downloads it when it is first shown. */
export function usePhoto(key: string): PhotoState {
  const runtime = useRuntime();
  const { data, isError } = useQuery({
    queryKey: ['photo', key],
    queryFn: () => loadPhoto(runtime, key),
  });
  return data ?? { status: isError ? 'unavailable' : 'loading' };
}
