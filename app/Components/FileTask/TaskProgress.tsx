import { SPACING } from '@Constants/theme';
import { useConfirm } from '@Hooks/useConfirm';
import { useFormatter } from '@Hooks/useFormatter';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';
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
  const confirm = useConfirm();

  usePreventRemove(true, ({ data }) => {
    void confirm({
      title: t('backup.stopTitle'),
      message: t('backup.stopMessage'),
      confirmLabel: t('backup.stop'),
      cancelLabel: t('backup.keepGoing'),
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return (
    <TaskLayout
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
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
    </TaskLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
});
