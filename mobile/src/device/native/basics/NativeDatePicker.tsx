import DatePicker from 'react-native-date-picker';
import { colors } from '../../../theme/tokens';
import type { DatePickerProps } from '../../basics';
import { clampDate } from './clampDate';

/** Android's picker. This library is not linked on iOS: see react-native.config.js. */
export function NativeDatePicker({
  title,
  mode,
  value,
  minimum,
  maximum,
  onPick,
  onCancel,
}: DatePickerProps) {
  return (
    <DatePicker
      modal
      open
      title={title}
      mode={mode}
      date={clampDate(value, minimum, maximum)}
      minimumDate={minimum}
      maximumDate={maximum}
      theme="dark"
      confirmText="Done"
      buttonColor={colors.lamp}
      dividerColor={colors.lamp}
      onConfirm={onPick}
      onCancel={onCancel}
    />
  );
}
