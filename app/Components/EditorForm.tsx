import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';
import { EditorScreen } from './EditorScreen';

interface EditorFormProps {
  title: string;
  /** Another device deleted the row while it was being edited. */
  isDeleted: boolean;
  onSave: () => void;
  /** Omit it for a row that does not exist yet. */
  deletion?: { label: string; onPress: () => void };
}

/** The frame of the routine and event editors: their fields, then Delete, and Save. */
export function EditorForm(props: PropsWithChildren<EditorFormProps>) {
  const { title, isDeleted, onSave, deletion, children } = props;
  const { t } = useTranslation();
  const saveLabel = t(isDeleted ? 'editor.saveAsNew' : 'common.save');
  return (
    <EditorScreen title={title} footer={<Button label={saveLabel} onPress={onSave} />}>
      {isDeleted && (
        <Banner
          icon="trash"
          title={t('editor.deletedElsewhere')}
          message={t('editor.deletedElsewhereMessage')}
        />
      )}
      {children}
      {deletion && !isDeleted && (
        <Button variant="plainDanger" icon="trash-outline" {...deletion} />
      )}
    </EditorScreen>
  );
}
