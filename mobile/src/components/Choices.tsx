import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { arrange } from '../theme/arrange';
import { PillButton } from './PillButton';

export type Choice<Value> = { value: Value; label: string; icon?: LucideIcon };

type ChoicesProps<Value> = {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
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
