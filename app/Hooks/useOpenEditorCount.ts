import { useRuntime } from '@Contexts/RuntimeProvider';
import { useEffect } from 'react';
import { useStore } from 'zustand';

export function useOpenEditorCount(): number {
  return useStore(useRuntime().interfaceStore, (state) => state.openEditorCount);
}

/** Counts the calling component as an open editor, which defers the quote and an app reload. */
export function useEditorRegistration(): void {
  const { interfaceStore } = useRuntime();
  useEffect(() => {
    const addToCount = (delta: number) =>
      interfaceStore.setState((state) => ({ openEditorCount: state.openEditorCount + delta }));
    addToCount(1);
    return () => addToCount(-1);
  }, [interfaceStore]);
}
