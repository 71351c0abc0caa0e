import { IconButton } from '@Components/IconButton';
import { Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { FIXED_COLORS, SPACING } from '@Constants/theme';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ViewerControlsProps {
  title?: string;
  caption?: string;
  onClose: () => void;
}

export function ViewerControls({ title, caption, onClose }: ViewerControlsProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <>
      <Row gap="sm" style={[styles.header, { paddingTop: top + SPACING.sm }]}>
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
      </Row>
      {caption !== undefined && (
        <ScrollView
          style={styles.caption}
          contentContainerStyle={{ padding: SPACING.lg, paddingBottom: bottom + SPACING.lg }}
        >
          <Text color={FIXED_COLORS.onViewer}>{caption}</Text>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.sm, paddingRight: SPACING.lg, backgroundColor: FIXED_COLORS.scrim },
  caption: { flexGrow: 0, maxHeight: '25%', backgroundColor: FIXED_COLORS.scrim },
});
