import type { Language } from '@Types/settings';
import type { ComponentType } from 'react';

/** Values are `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
export interface PickerRequest {
  mode: 'date' | 'time';
  value: string;
  minDate?: string;
  maxDate?: string;
}

export interface InlinePickerProps extends PickerRequest {
  label: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: string) => void;
}

/** Android opens a system dialog. iOS provides a view, which the app presents in a sheet. */
export type DatePicker =
  | { presentation: 'dialog'; open(request: PickerRequest): Promise<string | null> }
  | { presentation: 'inline'; Picker: ComponentType<InlinePickerProps> };
