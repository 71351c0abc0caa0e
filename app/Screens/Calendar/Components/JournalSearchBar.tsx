import { IconButton } from '@Components/IconButton';
import { Column, Row } from '@Components/Layout';
import { TextField } from '@Components/TextField';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

const DEBOUNCE_MS = 150;

interface JournalSearchBarProps {
  /** Called after a pause in typing, with undefined for blank text. */
  onSearch: (searchQuery?: string) => void;
  onClose: () => void;
}

/** Holds its own text, so that a keystroke renders nothing but the field. */
export function JournalSearchBar({ onSearch, onClose }: JournalSearchBarProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim() || undefined), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <Row gap="sm">
      <Column flex={1}>
        <TextField
          role="searchbox"
          label={t('journal.search')}
          placeholder={t('journal.search')}
          isLabelHidden
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          value={text}
          onChangeText={setText}
        />
      </Column>
      <IconButton icon="close" label={t('journal.closeSearch')} onPress={onClose} />
    </Row>
  );
}
