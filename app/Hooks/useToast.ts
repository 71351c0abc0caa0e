import { useRuntime } from '@Contexts/RuntimeProvider';
import type { Toast } from '@Store/interfaceStore';
import { useCallback } from 'react';

export function useToast(): (toast: Toast) => void {
  const { interfaceStore } = useRuntime();
  return useCallback((toast) => interfaceStore.setState({ toast }), [interfaceStore]);
}
