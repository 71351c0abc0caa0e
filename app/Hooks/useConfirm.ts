import { type OverlayApi, useOverlayApi } from '@Contexts/OverlayContext';

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): OverlayApi['confirm'] {
  return useOverlayApi().confirm;
}
