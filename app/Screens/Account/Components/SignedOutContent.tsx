import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { EmptyState } from '@Components/EmptyState';
import { TaskHero } from '@Components/FileTask/TaskHero';
import { IconTile } from '@Components/IconTile';
import { Column, Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { useRuntime } from '@Contexts/RuntimeProvider';
import { useSetting } from '@Hooks/useSetting';
import { useTranslation } from 'react-i18next';

import { useSignIn } from '../hooks/useSignIn';
import { MergeChoiceSheet } from './MergeChoiceSheet';

const BENEFITS = [
  { icon: 'sync', key: 'benefitSync' },
  { icon: 'phone-portrait', key: 'benefitRestore' },
  { icon: 'cloud-offline', key: 'benefitOffline' },
] as const;

export function SignedOutContent() {
  const { t } = useTranslation();
  const { isSignInAvailable } = useRuntime().account;
  const email = useSetting('email');
  const { pendingSignIn, isRunning, runStep, signIn, cancelSignIn } = useSignIn();

  if (!isSignInAvailable) {
    return (
      <EmptyState
        icon="cloud-offline"
        tint="neutral"
        title={t('account.signIn.unavailableTitle')}
        message={t('account.signIn.unavailableMessage')}
      />
    );
  }
  return (
    <>
      <TaskHero
        icon="cloud"
        title={t('account.signIn.title')}
        message={t('account.signIn.message')}
      >
        <Button
          label={t('account.signIn.button')}
          variant="onHero"
          icon="logo-google"
          isBusy={isRunning}
          onPress={signIn}
        />
      </TaskHero>
      {email !== null && (
        <Banner
          icon="person-circle"
          tint="accent"
          title={t('account.signIn.ownerHint', { email })}
        />
      )}
      <Card>
        <Column gap="md">
          {BENEFITS.map(({ icon, key }) => (
            <Row key={key} gap="md">
              <IconTile icon={icon} size={36} />
              <Text variant="label">{t(`account.signIn.${key}`)}</Text>
            </Row>
          ))}
        </Column>
      </Card>
      {pendingSignIn && (
        <MergeChoiceSheet
          pendingSignIn={pendingSignIn}
          isBusy={isRunning}
          onChoose={runStep}
          onCancel={cancelSignIn}
        />
      )}
    </>
  );
}
