import { Button } from '@Components/Button';
import { HeroGradient } from '@Components/HeroCard';
import { Row } from '@Components/Layout';
import { Overlay } from '@Components/Overlay';
import { SystemBars } from '@Components/SystemBars';
import { Text } from '@Components/Text';
import { FIXED_COLORS, RADIUS, SPACING } from '@Constants/theme';
import { useRuntime } from '@Contexts/RuntimeProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { useClock } from '@Hooks/useClock';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useIsQuoteDue } from '@Hooks/useIsQuoteDue';
import { useOpenEditorCount } from '@Hooks/useOpenEditorCount';
import { selectDailyQuote } from '@Locales/dailyQuote';
import { useIsFocused } from '@react-navigation/native';
import { dismissQuote } from '@Store/settingsStore';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function QuoteOverlay() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { colors, language } = useTheme();
  const { getDateLabel } = useDateLabels();
  const insets = useSafeAreaInsets();
  const date = useClock('foregroundDate');
  const quote = selectDailyQuote(language, date);
  const closeQuote = () => dismissQuote(runtime, date);

  return (
    <Overlay label={t('settings.quote')} onRequestClose={closeQuote}>
      <SystemBars isOverDarkSurface />
      <HeroGradient
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.xl },
        ]}
      >
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="label" color={colors.onHero}>
            {getDateLabel(date)}
          </Text>
          <Text variant="quote" color={colors.onHero} maxFontSizeMultiplier={1.4}>
            {quote?.text}
          </Text>
          <Row gap="md">
            <View style={[styles.rule, { backgroundColor: colors.onHero }]} />
            <Text variant="row" weight="500" color={colors.onHero}>
              {quote?.author}
            </Text>
          </Row>
        </ScrollView>
        <Button label={t('common.dismiss')} variant="onHero" onPress={closeQuote} />
      </HeroGradient>
    </Overlay>
  );
}

/** Belongs to Today, so it waits while another screen, an editor or a sheet is open. */
export function LaunchQuote() {
  const isDue = useIsQuoteDue();
  const isFocused = useIsFocused();
  const openEditorCount = useOpenEditorCount();
  return isDue && isFocused && openEditorCount === 0 ? <QuoteOverlay /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: 28, overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingVertical: SPACING.xl },
  rule: { width: 28, height: 2, borderRadius: 1 },
  circle: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.heroDecoration,
  },
  topCircle: { top: -130, right: -170, width: 420, height: 420 },
  bottomCircle: { bottom: 60, left: -150, width: 320, height: 320 },
});
