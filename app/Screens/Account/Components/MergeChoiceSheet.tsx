import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Column, Row } from '@Components/Layout';
import { Sheet } from '@Components/Sheet';
import { Text } from '@Components/Text';
import { useConfirm } from '@Hooks/useConfirm';
import { useFormatter } from '@Hooks/useFormatter';
import type { PendingSignIn } from '@Store/Account/signInActions';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from './ActivityRow';

const COUNT_NAMES = [
  'routineCount',
  'completionCount',
  'noteCount',
  'photoCount',
  'eventCount',
  'categoryCount',
] as const;

interface MergeChoiceSheetProps {
  pendingSignIn: PendingSignIn;
  isBusy: boolean;
  onChoose: (step: () => Promise<void>) => void;
  onCancel: () => void;
}

export function MergeChoiceSheet(props: MergeChoiceSheetProps) {
  const { pendingSignIn, isBusy, onChoose, onCancel } = props;
  const { email, counts, merge, discard } = pendingSignIn;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const confirm = useConfirm();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('account.merge.discardTitle'),
      message: t('account.merge.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) onChoose(discard);
  }

  return (
    <Sheet title={t('account.merge.title')} isSwipeDisabled onRequestClose={onCancel}>
      <Text isMuted>{t('account.merge.message', { email })}</Text>
      <Card>
        <Column gap="sm">
          {COUNT_NAMES.filter((name) => counts[name] > 0).map((name) => (
            <Row key={name} accessible gap="md" justify="space-between">
              <Text>{t(`account.counts.${name}`)}</Text>
              <Text variant="row">{formatNumber(counts[name])}</Text>
            </Row>
          ))}
        </Column>
      </Card>
      {isBusy && <ActivityRow label={t('account.status.syncing')} />}
      <Column gap="sm">
        <Button
          label={t('account.merge.merge')}
          disabled={isBusy}
          onPress={() => onChoose(merge)}
        />
        <Button
          label={t('account.merge.discard')}
          variant="plainDanger"
          disabled={isBusy}
          onPress={() => void confirmDiscard()}
        />
        <Button
          label={t('common.cancel')}
          variant="secondary"
          disabled={isBusy}
          onPress={onCancel}
        />
      </Column>
    </Sheet>
  );
}
