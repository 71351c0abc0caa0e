import { type FontWeight, getTextStyle, type TextVariant } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeProvider';
import { View } from 'react-native';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';

interface RollingNumberProps {
  value: number;
  /** Shown in place of `value`, such as a percentage. */
  formattedText?: string;
  variant: TextVariant;
  weight?: FontWeight;
  color?: string;
}

/** Hidden from screen readers, because it renders all ten digits: label the parent instead. */
export function RollingNumber({
  value,
  formattedText,
  variant,
  weight,
  color,
}: RollingNumberProps) {
  const { colors, language } = useTheme();
  const textStyle = { ...getTextStyle(variant, language, weight), color: color ?? colors.text };
  return (
    <View aria-hidden style={{ alignItems: 'flex-start' }}>
      <AnimatedRollingNumber
        // Release builds of the library memoize each digit without its style.
        key={JSON.stringify(textStyle)}
        value={value}
        // The library renders a space, as in the Spanish "82 %", as the digit 0.
        formattedText={formattedText?.replace(/\s/g, '')}
        textStyle={textStyle}
        spinningAnimationConfig={{ duration: 400 }}
      />
    </View>
  );
}
