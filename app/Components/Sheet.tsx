import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/theme';
import { createStyleHook } from '@Contexts/ThemeProvider';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEditorRegistration } from '@Hooks/useOpenEditorCount';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Keeps the title for screen readers only, where the content has its own header. */
  isTitleHidden?: boolean;
  /** Called for the scrim, a downward swipe and Android Back. Unmount the sheet to close it. */
  onRequestClose: () => void;
  /** Disables the swipe, for a sheet whose `onRequestClose` may ask first or decline. */
  isSwipeDisabled?: boolean;
}

/**
 * A bottom sheet as tall as its content, open while it is mounted. The content renders through a
 * portal one pass after its parent, so keep a text field's value inside it (`FormTextField` does).
 */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const { title, isTitleHidden, onRequestClose, isSwipeDisabled, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useEditorRegistration();
  return (
    <Overlay label={title} onRequestClose={onRequestClose}>
      <Scrim onPress={onRequestClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose={!isSwipeDisabled}
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACING.sm}
        backgroundComponent={null}
        handleComponent={null}
        style={styles.sheet}
        onClose={onRequestClose}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onRequestClose}
            style={styles.handle}
          >
            <View style={styles.handleBar} />
          </Pressable>
          {!isTitleHidden && (
            <Text role="heading" variant="heading">
              {title}
            </Text>
          )}
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  // The touch target extends over the top of the title.
  handle: {
    zIndex: 1,
    alignSelf: 'center',
    height: MIN_TOUCH_SIZE,
    marginBottom: SPACING.lg - MIN_TOUCH_SIZE,
    paddingTop: 10,
    paddingHorizontal: SPACING.xl,
  },
  handleBar: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.tabInactive },
}));
