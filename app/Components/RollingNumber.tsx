import {
  type FontWeight,
  getMaxFontScale,
  getTextStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeProvider';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';

import { Row } from './Layout';

/** The library makes each digit as wide as a zero, which is wider than the font's own spacing. */
const DIGIT_OVERLAP_EM = 0.05;

interface RollingNumberProps {
  /** A whole number. */
  value: number;
  variant: TextVariant;
  weight?: FontWeight;
  color?: string;
  maxFontSizeMultiplier?: number;
}

/** Hidden from screen readers, because it renders all ten digits: label the parent instead. */
export function RollingNumber(props: RollingNumberProps) {
  const { value, variant, weight, color, maxFontSizeMultiplier = getMaxFontScale(variant) } = props;
  const { colors, language } = useTheme();
  const textStyle = { ...getTextStyle(variant, language, weight), color: color ?? colors.text };
  return (
    <Row aria-hidden>
      <AnimatedRollingNumber
        // Release builds of the library memoize each digit without its style.
        key={JSON.stringify(textStyle)}
        value={value}
        textStyle={textStyle}
        numberTextProps={{ maxFontSizeMultiplier }}
        digitContainerStyle={{ marginRight: -TEXT_VARIANTS[variant].fontSize * DIGIT_OVERLAP_EM }}
        spinningAnimationConfig={{ duration: 400 }}
      />
    </Row>
  );
}
