import { IconButton } from '@Components/IconButton';
import { Text } from '@Components/Text';
import { FIXED_COLORS, SPACING } from '@Constants/theme';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ViewerControlsProps {
  title?: string;
  caption?: string;
  /** Applied to both bars. */
  style: ComponentProps<typeof Animated.View>['style'];
  onClose: () => void;
}

export function ViewerControls({ title, caption, style, onClose }: ViewerControlsProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <>
      <Animated.View style={[styles.bar, styles.header, { paddingTop: top + SPACING.sm }, style]}>
        <IconButton
          icon="close"
          label={t('common.close')}
          color={FIXED_COLORS.onViewer}
          isPlain
          onPress={onClose}
        />
        {title !== undefined && (
          <Text role="heading" variant="row" color={FIXED_COLORS.onViewer} numberOfLines={2}>
            {title}
          </Text>
        )}
      </Animated.View>
      {caption !== undefined && (
        <Animated.View style={[styles.bar, styles.caption, { paddingBottom: bottom }, style]}>
          <ScrollView contentContainerStyle={styles.captionContent}>
            <Text color={FIXED_COLORS.onViewer}>{caption}</Text>
          </ScrollView>
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: FIXED_COLORS.scrim },
  header: {
    top: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  caption: { bottom: 0, maxHeight: '25%' },
  captionContent: { padding: SPACING.lg },
});
