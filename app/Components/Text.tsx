import {
  type FontWeight,
  getMaxFontScale,
  getTextStyle,
  type TextVariant,
} from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeProvider';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  /** A color from the theme. */
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
}

export function Text(props: TextProps) {
  const { variant = 'body', weight, color, isMuted, isCentered, style, ...textProps } = props;
  const { colors, language } = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        getTextStyle(variant, language, weight),
        { color: color ?? (isMuted ? colors.textMuted : colors.text), flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
