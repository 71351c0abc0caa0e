import { RADIUS, SPACING } from '@Constants/theme';
import { getTextStyle } from '@Constants/typography';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import { measureLength } from '@Domain/text';
import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useFormatter } from '@Hooks/useFormatter';
import { type RefCallback, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FieldError } from './FieldError';
import { Column } from './Layout';
import { Text } from './Text';

/** A single-line field shows its count once it reaches this share of the limit. */
const COUNT_VISIBILITY_RATIO = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'onBlur' | 'onFocus'> {
  label: string;
  /** Keeps the label for screen readers only, where the layout already explains the field. */
  isLabelHidden?: boolean;
  value: string;
  /** Shows the count against this limit. The text is never truncated. */
  lengthLimit?: number;
  error?: string;
  onBlur?: () => void;
  /** Lets a form focus the field when it is invalid. */
  ref?: RefCallback<unknown>;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, lengthLimit, error, onBlur, style, ...inputProps } = props;
  const { colors, tints, language, scheme } = useTheme();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  const length = measureLength(inputProps.value);
  const isCountVisible =
    lengthLimit !== undefined &&
    (inputProps.multiline === true || length >= lengthLimit * COUNT_VISIBILITY_RATIO);

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text aria-hidden variant="row">
          {label}
        </Text>
      )}
      <View
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            getTextStyle('row', language, inputProps.multiline ? '400' : '500'),
            styles.input,
            inputProps.multiline ? styles.multiline : styles.singleLine,
            style,
          ]}
          {...inputProps}
        />
        {isCountVisible && (
          <Text
            variant="caption"
            color={length > lengthLimit ? tints.warning.solid : colors.textMuted}
            style={styles.count}
          >
            {`${formatNumber(length)} / ${formatNumber(lengthLimit)}`}
          </Text>
        )}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, tints }) => ({
  frame: {
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: tints.warning.solid },
  input: { paddingVertical: SPACING.md, paddingHorizontal: 14, color: colors.text },
  // iOS offsets the text of a single-line input that has a line height.
  singleLine: { minHeight: 54, lineHeight: undefined },
  multiline: { minHeight: 84, maxHeight: 160, textAlignVertical: 'top' },
  count: { alignSelf: 'flex-end', paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
}));
