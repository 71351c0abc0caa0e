import { normalizeSearchText } from '@Domain/text';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

interface ConfirmationFormProps {
  title: string;
  isBusy: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Ignores case, outer spaces, and the full-width or decomposed forms that an IME can produce. */
function matchesWord(text: string, word: string): boolean {
  return normalizeSearchText(text.trim()) === normalizeSearchText(word);
}

/** Holds the text inside the sheet's portal, where an update cannot interrupt IME composition. */
function ConfirmationForm({ title, isBusy, onConfirm, onClose }: ConfirmationFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const word = t('account.confirmation.word');
  // The phone may have no keyboard for the app's language.
  const acceptedWords = [word, t('account.confirmation.word', { lng: 'en' })];
  const isConfirmed = acceptedWords.some((accepted) => matchesWord(text, accepted));
  return (
    <>
      <TextField
        label={t('account.confirmation.label', { word })}
        value={text}
        autoCapitalize="characters"
        autoComplete="off"
        spellCheck={false}
        onChangeText={setText}
      />
      <Column gap="sm">
        <Button
          label={title}
          variant="danger"
          disabled={!isConfirmed || isBusy}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button
          label={t('common.cancel')}
          variant="secondary"
          disabled={isBusy}
          onPress={onClose}
        />
      </Column>
    </>
  );
}

/** Confirms a deletion that cannot be undone. `children` are warnings, shown above the field. */
export function TypedConfirmationSheet({
  message,
  children,
  ...formProps
}: PropsWithChildren<ConfirmationFormProps & { message: string }>) {
  const { title, isBusy, onClose } = formProps;
  return (
    <Sheet
      title={title}
      isSwipeDisabled={isBusy}
      onRequestClose={() => {
        if (!isBusy) onClose();
      }}
    >
      <Text isMuted>{message}</Text>
      {children}
      <ConfirmationForm {...formProps} />
    </Sheet>
  );
}
