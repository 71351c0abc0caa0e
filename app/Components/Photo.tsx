import { RADIUS, SPACING } from '@Constants/theme';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import { usePhoto } from '@Hooks/usePhoto';
import { useNavigation } from '@react-navigation/native';
import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A narrower placeholder has room for its icon only. */
const MIN_CAPTION_WIDTH = 160;

interface PhotoProps {
  photoKey: string;
  /** Sets the size. */
  style?: StyleProp<ViewStyle>;
}

export function PhotoPlaceholder({ status }: { status: 'waitingForUpload' | 'unavailable' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const isWaiting = status === 'waitingForUpload';
  const message = t(isWaiting ? 'note.photoWaiting' : 'note.photoMissing');
  return (
    <Column
      accessible
      role="img"
      aria-label={message}
      flex={1}
      gap="xs"
      align="center"
      justify="center"
      style={{ padding: SPACING.sm }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Icon
        name={isWaiting ? 'cloud-upload-outline' : 'image-outline'}
        size={24}
        color={colors.textMuted}
      />
      {width >= MIN_CAPTION_WIDTH && (
        <Text variant="caption" isMuted isCentered>
          {message}
        </Text>
      )}
    </Column>
  );
}

/** A stored photo, or a placeholder when its file is missing. */
export function Photo({
  photoKey,
  style,
  ...imageProps
}: PhotoProps & Pick<ImageProps, 'contentFit' | 'onLoad'>) {
  const styles = useStyles();
  const photo = usePhoto(photoKey);
  return (
    <View style={[styles.frame, style]}>
      {photo.status === 'available' ? (
        <Image
          testID="photo"
          accessibilityLabel=""
          source={{ uri: photo.uri }}
          recyclingKey={photoKey}
          cachePolicy="memory"
          transition={150}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      ) : (
        photo.status !== 'loading' && <PhotoPlaceholder status={photo.status} />
      )}
    </View>
  );
}

interface PhotoThumbnailProps extends PhotoProps {
  /** Read by screen readers. */
  label: string;
  /** Shown in the viewer. */
  title?: string;
  caption?: string;
}

/** A `Photo` that opens the full-screen viewer. */
export function PhotoThumbnail({ photoKey, label, title, caption, style }: PhotoThumbnailProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={label}
      style={style}
      onPress={() => navigation.navigate('PhotoViewer', { photoKey, title, caption })}
    >
      <Photo photoKey={photoKey} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.field, backgroundColor: colors.surfaceMuted },
}));
