import { SPACING } from '@Constants/theme';
import { createStyleHook } from '@Contexts/ThemeProvider';
import { useEditorRegistration } from '@Hooks/useOpenEditorCount';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationHeader } from './NavigationHeader';
import { Screen } from './Screen';

interface EditorScreenProps {
  title: string;
  /** The primary button. It stays above the keyboard. */
  footer?: ReactNode;
}

export function EditorScreen({ title, footer, children }: PropsWithChildren<EditorScreenProps>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useEditorRegistration();
  return (
    <Screen>
      <NavigationHeader title={title} isModal />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        extraKeyboardSpace={-bottom}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }} style={{ paddingBottom: bottom }}>
        <View
          style={styles.footer}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  footer: {
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
