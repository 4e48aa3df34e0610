import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import type { DatePickerProps } from '../device/basics';
import { useDevice } from '../device/device';
import { PickerField } from './PickerField';

type DateFieldProps = Omit<DatePickerProps, 'title' | 'onCancel'> & {
  label: string;
  /** The chosen date in words; absent until one is chosen. */
  text?: string;
  hint?: string;
  error?: string;
};

export function DateField({
  label,
  text,
  hint,
  error,
  onPick,
  ...picker
}: DateFieldProps) {
  const { DatePicker } = useDevice();
  const [open, setOpen] = useState(false);

  return (
    <>
      <PickerField
        {...{ label, text, hint, error }}
        icon={Calendar}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          {...picker}
          title={label}
          onCancel={() => setOpen(false)}
          onPick={date => {
            setOpen(false);
            onPick(date);
          }}
        />
      )}
    </>
  );
}
