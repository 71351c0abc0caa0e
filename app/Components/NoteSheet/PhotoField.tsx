import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/theme';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import type { PhotoSource } from '@Services/Photos/photoServices';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Photo } from '../Photo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { PhotoDraft } from './useNoteForm';

const TILE_SIZE = 72;

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

interface PhotoFieldProps {
  photo: PhotoDraft;
  isDisabled: boolean;
  onAdd: (source: PhotoSource) => void;
  onRemove: () => void;
}

export function PhotoField({ photo, isDisabled, onAdd, onRemove }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row gap="sm" align="stretch">
      {photo && (
        <View>
          {photo.kind === 'stored' ? (
            <Photo photoKey={photo.key} style={styles.preview} />
          ) : (
            <Image
              accessibilityLabel=""
              source={{ uri: photo.photo.uri }}
              cachePolicy="none"
              style={styles.preview}
            />
          )}
          <Touchable aria-label={t('note.removePhoto')} onPress={onRemove} style={styles.remove}>
            <View style={styles.removeBadge}>
              <Icon name="close" size={16} color={colors.onViewer} />
            </View>
          </Touchable>
        </View>
      )}
      {SOURCES.map(({ source, icon }) => (
        <Touchable
          key={source}
          disabled={isDisabled}
          onPress={() => onAdd(source)}
          style={styles.source}
        >
          <Icon name={icon} size={22} />
          <Text variant="caption" weight="600" isCentered>
            {t(`note.${source}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  preview: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADIUS.field },
  remove: {
    position: 'absolute',
    right: 0,
    alignItems: 'flex-end',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
  },
  removeBadge: { padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.scrim },
  source: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TILE_SIZE,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
