import { Button } from '@Components/Button';
import { InfoCard } from '@Components/FileTask/InfoCard';
import { TaskHero } from '@Components/FileTask/TaskHero';
import { ScreenScrollView } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { useTranslation } from 'react-i18next';

interface RestoreIntroProps {
  /** The picker is open, or is still copying the file. */
  isPicking: boolean;
  onChooseFile: () => void;
}

export function RestoreIntro({ isPicking, onChooseFile }: RestoreIntroProps) {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <TaskHero icon="download" title={t('restore.heroTitle')} message={t('restore.heroMessage')}>
        <Button
          label={t('restore.choose')}
          variant="onHero"
          isBusy={isPicking}
          onPress={onChooseFile}
        />
      </TaskHero>
      <SectionHeader title={t('restore.supportedFiles')} />
      <InfoCard icon="archive" title={t('restore.backup.name')} detail={t('restore.backup.hint')} />
      <InfoCard
        icon="repeat"
        tint="blue"
        title={t('restore.loop.name')}
        detail={t('restore.loop.hint')}
      />
    </ScreenScrollView>
  );
}
