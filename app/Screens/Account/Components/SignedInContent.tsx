import { HeroCard } from '@Components/HeroCard';
import { Icon } from '@Components/Icon';
import { Column, Row } from '@Components/Layout';
import { ListGroup, ListRow } from '@Components/ListRow';
import { Text } from '@Components/Text';
import { useTheme } from '@Contexts/ThemeProvider';
import { useSyncStatus } from '@Hooks/useSyncStatus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { FailedItemList } from './FailedItemList';
import { SignOutSheet } from './SignOutSheet';
import { SyncStatusCard } from './SyncStatusCard';

export function SignedInContent({ email }: { email: string }) {
  const { t } = useTranslation();
  const { onHero } = useTheme().colors;
  const { failedCount } = useSyncStatus().counts;
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <HeroCard accessible>
        <Row gap="md">
          <Icon name="person-circle" size={48} color={onHero} />
          <Column flex={1}>
            <Text variant="row" color={onHero} numberOfLines={1} ellipsizeMode="middle">
              {email}
            </Text>
            <Text variant="caption" color={onHero}>
              {t('account.signedInWithGoogle')}
            </Text>
          </Column>
        </Row>
      </HeroCard>
      <SyncStatusCard />
      {failedCount > 0 && <FailedItemList totalCount={failedCount} />}
      <ListGroup>
        <ListRow
          icon="log-out"
          title={t('account.signOut.action')}
          subtitle={t('account.signOut.subtitle')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash"
          tint="danger"
          title={t('account.deleteAccount.action')}
          subtitle={t('account.deleteAccount.subtitle')}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet email={email} onClose={closeSheet} />}
    </>
  );
}
