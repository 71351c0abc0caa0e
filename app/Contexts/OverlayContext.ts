import { createContext, use } from 'react';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  /** Only deletion is destructive. */
  isDestructive?: boolean;
}

export interface OverlayApi {
  /** Puts an overlay on top of the stack until the returned function is called. */
  register(overlayId: string): () => void;
  confirm(options: ConfirmOptions): Promise<boolean>;
}

export const OverlayApiContext = createContext<OverlayApi | null>(null);
export const TopOverlayIdContext = createContext<string | undefined>(undefined);

export function useOverlayApi(): OverlayApi {
  const api = use(OverlayApiContext);
  if (!api) throw new Error('useOverlayApi was called outside OverlayHost');
  return api;
}
