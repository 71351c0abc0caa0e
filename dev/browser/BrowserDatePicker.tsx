import type { InlinePickerProps } from '@Services/Device/datePicker';

export function BrowserDatePicker(props: InlinePickerProps) {
  const { mode, value, minDate, maxDate, label, colorScheme, accentColor, onChange } = props;
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      required
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
      style={{
        colorScheme,
        accentColor,
        margin: 24,
        padding: 12,
        border: 0,
        borderRadius: 12,
        font: '28px SpaceGrotesk_600SemiBold',
      }}
    />
  );
}
