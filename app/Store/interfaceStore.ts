import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  /** Translated text. */
  message: string;
  kind: 'success' | 'info' | 'error';
}

export interface InterfaceState {
  toast: Toast | null;
  /** Editors and sheets that are open, and so may hold unsaved input. */
  openEditorCount: number;
}

export type InterfaceStore = StoreApi<InterfaceState>;

export function createInterfaceStore(): InterfaceStore {
  return createStore<InterfaceState>(() => ({ toast: null, openEditorCount: 0 }));
}
