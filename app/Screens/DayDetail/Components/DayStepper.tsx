import { IconButton } from '@Components/IconButton';
import { Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { RADIUS } from '@Constants/theme';
import { createStyleHook } from '@Contexts/ThemeProvider';
import { addDays } from '@Domain/dates';
import { useDateLabels } from '@Hooks/useDateLabels';
import type { DateString } from '@Types/entities';
import { useTranslation } from 'react-i18next';

interface DayStepperProps {
  date: DateString;
  onChange: (date: DateString) => void;
}

export function DayStepper({ date, onChange }: DayStepperProps) {
  const { t } = useTranslation();
  const { getRelativeDateLabel } = useDateLabels();
  const styles = useStyles();
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('day.previous')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Text variant="label" maxFontSizeMultiplier={1.2} isCentered style={styles.label}>
        {getRelativeDateLabel(date, 'short')}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('day.next')}
        onPress={() => onChange(addDays(date, 1))}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stepper: { borderRadius: RADIUS.field, backgroundColor: colors.surfaceMuted },
  // A fixed width keeps the buttons under the finger as the label changes.
  label: { width: 116 },
}));
