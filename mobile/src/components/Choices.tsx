import type { LucideIcon } from 'lucide-react-native';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { arrange } from '../theme/arrange';
import type { Controlled } from './Field';
import { FieldFrame } from './FieldFrame';
import { PillButton } from './PillButton';

export type Choice<Value> = { value: Value; label: string; icon?: LucideIcon };

type ChoicesProps<Value> = {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
};

export function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={arrange.wrap}>
      {options.map(option => (
        <PillButton
          key={option.value}
          compact
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          look={option.value === value ? 'lamp' : 'quiet'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

type ChoiceFieldProps<Values extends FieldValues> = Controlled<Values, string> &
  Pick<ChoicesProps<string>, 'label' | 'options'>;

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  ...choices
}: ChoiceFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={choices.label} error={fieldState.error?.message}>
      <Choices {...choices} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
