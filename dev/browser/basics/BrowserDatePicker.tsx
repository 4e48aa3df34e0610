import dayjs from 'dayjs';
import { useState } from 'react';
import { PillButton } from '../../../mobile/src/components/PillButton';
import { Sheet } from '../../../mobile/src/components/Sheet';
import type { DatePickerProps } from '../../../mobile/src/device/basics';
import { colors, fonts, radii, space } from '../../../mobile/src/theme/tokens';

const inputs = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

export function BrowserDatePicker({
  title,
  mode,
  value,
  minimum,
  maximum,
  onPick,
  onCancel,
}: DatePickerProps) {
  const { type, format } = inputs[mode];
  const asText = (date?: Date) => date && dayjs(date).format(format);
  const [typed, setTyped] = useState(asText(value));

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        aria-label="Date"
        type={type}
        value={typed}
        min={asText(minimum)}
        max={asText(maximum)}
        onChange={event => setTyped(event.target.value)}
        style={inputStyle}
      />
      <PillButton
        label="Done"
        disabled={!typed}
        onPress={() => onPick(dayjs(typed).toDate())}
      />
    </Sheet>
  );
}

const inputStyle = {
  padding: space.lg,
  border: 'none',
  borderRadius: radii.media,
  background: colors.raised,
  color: colors.text,
  font: `17px ${fonts.medium}`,
};
