import { useRuntime } from '@Contexts/RuntimeProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import type { InlinePickerProps, PickerRequest } from '@Services/Device/datePicker';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';

interface PickerOptions extends PickerRequest {
  title: string;
  onPick: (value: string) => void;
}

interface PickerSheetProps extends PickerOptions {
  Picker: ComponentType<InlinePickerProps>;
  onClose: () => void;
}

function PickerSheetContent({ Picker, title, onPick, onClose, ...request }: PickerSheetProps) {
  const { t } = useTranslation();
  const { colors, scheme, language } = useTheme();
  const [value, setValue] = useState(request.value);
  return (
    <>
      <Column align="center">
        <Picker
          {...request}
          value={value}
          label={title}
          language={language}
          colorScheme={scheme}
          accentColor={colors.accent}
          onChange={setValue}
        />
      </Column>
      <Button
        label={t('common.done')}
        onPress={() => {
          onClose();
          onPick(value);
        }}
      />
    </>
  );
}

/** The platform's date or time picker. Render `pickerSheet` anywhere in the calling component. */
export function useDateTimePicker(): {
  openPicker: (options: PickerOptions) => void;
  pickerSheet: ReactNode;
} {
  const { datePicker, reportError } = useRuntime().services;
  const [options, setOptions] = useState<PickerOptions | null>(null);
  const closePicker = () => setOptions(null);

  function openPicker(requestedOptions: PickerOptions) {
    Keyboard.dismiss();
    if (datePicker.presentation === 'inline') {
      setOptions(requestedOptions);
      return;
    }
    datePicker.open(requestedOptions).then((value) => {
      if (value !== null) requestedOptions.onPick(value);
    }, reportError);
  }

  const pickerSheet = options && datePicker.presentation === 'inline' && (
    <Sheet title={options.title} onRequestClose={closePicker} isSwipeDisabled>
      <PickerSheetContent {...options} Picker={datePicker.Picker} onClose={closePicker} />
    </Sheet>
  );
  return { openPicker, pickerSheet };
}
