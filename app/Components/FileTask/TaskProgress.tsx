import { SPACING } from '@Constants/theme';
import { useFormatter } from '@Hooks/useFormatter';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Column } from '../Layout';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';
import { TaskLayout } from './TaskLayout';

interface TaskProgressProps {
  title: string;
  percent: number;
  onCancel: () => void;
}

/** Leaving the screen cancels the task, so it asks first. */
export function TaskProgress({ title, percent, onCancel }: TaskProgressProps) {
  const { t } = useTranslation();
  const { formatRate } = useFormatter();
  const navigation = useNavigation();
  const [isCanceling, setIsCanceling] = useState(false);
  // Not `useConfirm`: this dialog must close when the task finishes behind it.
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({ data }) => setLeaveAction(data.action));

  function cancelTask() {
    setIsCanceling(true);
    onCancel();
  }

  return (
    <TaskLayout
      footer={
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isBusy={isCanceling}
          onPress={cancelTask}
        />
      }
    >
      <Column gap="xl" align="center" justify="center" style={styles.content}>
        <Column
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProgressRing progress={percent / 100} size={148} thickness={10}>
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {formatRate(percent / 100)}
            </Text>
          </ProgressRing>
        </Column>
        <Column gap="sm">
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
          <Text isMuted isCentered>
            {t('backup.keepOpen')}
          </Text>
        </Column>
      </Column>
      {leaveAction && (
        <ConfirmDialog
          title={t('backup.stopTitle')}
          message={t('backup.stopMessage')}
          confirmLabel={t('backup.stop')}
          cancelLabel={t('backup.keepGoing')}
          onAnswer={(isConfirmed) => {
            setLeaveAction(null);
            if (isConfirmed) navigation.dispatch(leaveAction);
          }}
        />
      )}
    </TaskLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
});
