import { Card } from '@Components/Card';
import { Column } from '@Components/Layout';
import { PhotoPlaceholder } from '@Components/Photo';
import { SystemBars } from '@Components/SystemBars';
import { FIXED_COLORS } from '@Constants/theme';
import { usePhoto } from '@Hooks/usePhoto';
import type { RootScreenProps } from '@Types/navigation';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ViewerControls } from './Components/ViewerControls';
import { useZoomGestures } from './hooks/useZoomGestures';
import { getFittedSize, type Size } from './zoomGeometry';

export function PhotoViewerScreen({ route, navigation }: RootScreenProps<'PhotoViewer'>) {
  const { photoKey, title, caption } = route.params;
  const { t } = useTranslation();
  const photo = usePhoto(photoKey);
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>(windowSize);
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const [isDecodeFailed, setIsDecodeFailed] = useState(false);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const closeViewer = () => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const { gesture, photoStyle, fadeStyle } = useZoomGestures({
    viewport,
    fitted: imageSize ? getFittedSize(imageSize, viewport) : viewport,
    onTap: () => setAreControlsVisible((isVisible) => !isVisible),
    onClose: closeViewer,
  });

  function renderPhoto() {
    if (photo.status === 'loading') {
      return (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={FIXED_COLORS.onViewer}
        />
      );
    }
    if (photo.status !== 'available' || isDecodeFailed) {
      return (
        <Card isLarge style={styles.placeholder}>
          <PhotoPlaceholder status={photo.status === 'available' ? 'unavailable' : photo.status} />
        </Card>
      );
    }
    return (
      <Image
        testID="viewerPhoto"
        accessible
        accessibilityLabel={title ?? t('journal.photo')}
        source={{ uri: photo.uri }}
        contentFit="contain"
        cachePolicy="none"
        // Zooming needs the full resolution.
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
        onLoad={({ source }) => setImageSize(source)}
        onError={() => setIsDecodeFailed(true)}
      />
    );
  }

  return (
    <Column
      flex={1}
      accessibilityViewIsModal
      role="dialog"
      aria-label={t('journal.photo')}
      onAccessibilityEscape={closeViewer}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
    >
      <SystemBars isOverDarkSurface />
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.photo, photoStyle]}>{renderPhoto()}</Animated.View>
        </View>
      </GestureDetector>
      {areControlsVisible && (
        <ViewerControls title={title} caption={caption} style={fadeStyle} onClose={closeViewer} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: FIXED_COLORS.viewerBackground },
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  placeholder: { width: 260, height: 180 },
});
