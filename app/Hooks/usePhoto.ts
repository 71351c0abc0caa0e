import { useRuntime } from '@Contexts/RuntimeProvider';
import type { Runtime } from '@Store/runtime';
import { useQuery } from '@tanstack/react-query';

export type PhotoState =
  { status: 'available'; uri: string } | { status: 'loading' | 'waitingForUpload' | 'unavailable' };

async function loadPhoto({ services, account }: Runtime, key: string): Promise<PhotoState> {
  const availability = await account.downloadPhoto(key);
  const uri = await services.photoFiles.getUri(key);
  if (uri) return { status: 'available', uri };
  return { status: availability === 'waitingForUpload' ? availability : 'unavailable' };
}

/** The photo's file. A signed-in device downloads it when it is first shown. */
export function usePhoto(key: string): PhotoState {
  const runtime = useRuntime();
  const { data, isError } = useQuery({
    queryKey: ['photo', key],
    queryFn: () => loadPhoto(runtime, key),
    // Sign-in and every sync write settings, and a restore writes photos: each may supply the file.
    meta: { topics: ['settings', 'photos'] },
    enabled: ({ state }) => state.data?.status !== 'available',
  });
  return data ?? { status: isError ? 'unavailable' : 'loading' };
}
