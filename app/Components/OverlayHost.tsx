import {
  type ConfirmOptions,
  type OverlayApi,
  OverlayApiContext,
  TopOverlayIdContext,
} from '@Contexts/OverlayContext';
import { PortalProvider } from '@gorhom/portal';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { Column } from './Layout';
import { ToastHost } from './ToastHost';

interface PendingConfirmation {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts sheets, dialogs and toasts. Each screen has one: an iOS modal covers a root-level host. */
export function OverlayHost({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);
  const [overlayApi] = useState<OverlayApi>(() => ({
    register(overlayId) {
      setOverlayIds((ids) => [...ids, overlayId]);
      return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
    },
    confirm: (options) => new Promise((resolve) => setConfirmation({ options, resolve })),
  }));
  const hasOverlay = overlayIds.length > 0;

  // The iOS back swipe would pop the screen from under a sheet and discard the sheet's input.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasOverlay });
  }, [navigation, hasOverlay]);

  return (
    <OverlayApiContext value={overlayApi}>
      <TopOverlayIdContext value={overlayIds.at(-1)}>
        <PortalProvider>
          <Column flex={1} collapsable={false} aria-hidden={hasOverlay}>
            {children}
          </Column>
          {confirmation && (
            <ConfirmDialog
              {...confirmation.options}
              onAnswer={(isConfirmed) => {
                setConfirmation(null);
                confirmation.resolve(isConfirmed);
              }}
            />
          )}
        </PortalProvider>
        {isFocused && <ToastHost />}
      </TopOverlayIdContext>
    </OverlayApiContext>
  );
}
