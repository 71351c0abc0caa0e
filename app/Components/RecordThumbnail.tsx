import { useDateLabels } from '@Hooks/useDateLabels';
import type { DateString } from '@Types/entities';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { PhotoThumbnail } from './Photo';

interface RecordThumbnailProps {
  photoKey: string;
  routineName: string;
  date: DateString;
  note: string | null;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** A record's photo. The viewer names the routine and the date, and shows the note. */
export function RecordThumbnail(props: RecordThumbnailProps) {
  const { photoKey, routineName, date, note, style } = props;
  const { t } = useTranslation();
  const values = { name: routineName, date: useDateLabels().getDateLabel(date, 'short') };
  return (
    <PhotoThumbnail
      photoKey={photoKey}
      label={t('journal.photoLabel', values)}
      title={t('journal.photoTitle', values)}
      caption={note ?? undefined}
      style={style}
    />
  );
}
