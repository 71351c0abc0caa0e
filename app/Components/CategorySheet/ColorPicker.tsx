import { MIN_TOUCH_SIZE, RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { CATEGORY_COLORS, type CategoryColor } from '@Types/entities';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormSection } from '../FormSection';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

interface ColorPickerProps {
  value: CategoryColor;
  onChange: (color: CategoryColor) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  return (
    <FormSection title={t('categories.color')}>
      <Row role="radiogroup" aria-label={t('categories.color')} justify="space-between">
        {CATEGORY_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`categories.colors.${color}`)}
            aria-checked={color === value}
            style={[styles.swatch, { backgroundColor: tints[color].solid }]}
            onPress={() => onChange(color)}
          >
            {color === value && <Icon name="checkmark" size={24} color={colors.surface} />}
          </Touchable>
        ))}
      </Row>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
