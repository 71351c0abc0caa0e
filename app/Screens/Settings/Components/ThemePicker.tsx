import { AppIconImage } from '@Components/AppIconImage';
import { useCardStyles } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { SPACING } from '@Constants/theme';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import { THEME_NAMES } from '@Types/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useThemeSelection } from '../hooks/useThemeSelection';

export function ThemePicker() {
  const { t } = useTranslation();
  const { name: currentTheme, colors } = useTheme();
  const cardStyles = useCardStyles();
  const styles = useStyles();
  const selectTheme = useThemeSelection();
  return (
    <Row role="radiogroup" aria-label={t('settings.theme')} gap="sm" align="stretch">
      {THEME_NAMES.map((theme) => {
        const isSelected = theme === currentTheme;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            style={[cardStyles.card, styles.option, isSelected && styles.selected]}
            onPress={() => void selectTheme(theme)}
          >
            <AppIconImage theme={theme} size={56} />
            <Text
              variant="caption"
              weight={isSelected ? '700' : '500'}
              maxFontSizeMultiplier={1.4}
              isCentered
            >
              {t(`settings.themes.${theme}`)}
            </Text>
            {isSelected && (
              <View style={styles.checkmark}>
                <Icon name="checkmark-circle" size={18} color={colors.accent} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: { flex: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  checkmark: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
