import { RADIUS, SPACING } from '@Constants/theme';
import type { ConfirmOptions } from '@Contexts/OverlayContext';
import { createStyleHook } from '@Contexts/ThemeProvider';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

/** Rendered by `OverlayHost`; screens call `useConfirm`. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onAnswer } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const cancelDialog = () => onAnswer(false);

  return (
    <Overlay label={title} onRequestClose={cancelDialog}>
      <Scrim onPress={cancelDialog} />
      <View style={styles.container}>
        <ScrollView bounces={false} style={styles.dialog} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text isMuted>{message}</Text>}
          <Column gap="sm" style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={cancelDialog}
            />
          </Column>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: 20 },
  buttons: { marginTop: SPACING.md },
}));
