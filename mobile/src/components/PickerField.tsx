import type { LucideIcon } from 'lucide-react-native';
import { arrange } from '../theme/arrange';
import { colors, sizes } from '../theme/tokens';
import { FieldFrame, fieldStyles } from './FieldFrame';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

type PickerFieldProps = {
  label: string;
  text?: string;
  hint?: string;
  error?: string;
  icon: LucideIcon;
  onPress(): void;
};

/** A field whose value is chosen somewhere else, not typed. */
export function PickerField({
  text,
  icon: Icon,
  onPress,
  ...frame
}: PickerFieldProps) {
  return (
    <FieldFrame {...frame}>
      <Tappable
        aria-label={text ? `${frame.label}: ${text}` : frame.label}
        onPress={onPress}
        style={[
          fieldStyles.box,
          arrange.row,
          !!frame.error && fieldStyles.invalid,
        ]}
      >
        <Typography tone={text ? 'text' : 'soft'} style={arrange.fill}>
          {text || 'Choose'}
        </Typography>
        <Icon size={sizes.icon} color={colors.muted} />
      </Tappable>
    </FieldFrame>
  );
}
