import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { sizes, space } from '../theme/tokens';
import { CharacterCounter } from './CharacterCounter';
import { FieldFrame, fieldStyles, inputLook } from './FieldFrame';
import { RoundButton } from './RoundButton';

export type Controlled<Values extends FieldValues, Value> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
};

type FieldProps<Values extends FieldValues> = TextInputProps &
  Controlled<Values, string> & {
    label: string;
    hint?: string;
    /** Shows a counter. Text past it is kept, and refused on submit. */
    limit?: number;
    kind?: keyof typeof kinds;
  };

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const kinds = {
  text: {},
  verbatim,
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
} as const;

export function Field<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  limit,
  kind = 'text',
  style,
  ...input
}: FieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      counter={limit && <CharacterCounter text={field.value} limit={limit} />}
    >
      <View>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          secureTextEntry={secret && !revealed}
          {...inputLook}
          style={[
            fieldStyles.box,
            fieldStyles.text,
            input.multiline && styles.tall,
            secret && styles.beforeButton,
            focused && fieldStyles.focused,
            fieldState.invalid && fieldStyles.invalid,
            style,
          ]}
          {...kinds[kind]}
          {...input}
        />
        {secret && (
          <RoundButton
            label={revealed ? 'Hide what you typed' : 'Show what you typed'}
            icon={revealed ? EyeOff : Eye}
            look="bare"
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 116, textAlignVertical: 'top' },
  beforeButton: { paddingRight: sizes.field },
  reveal: { position: 'absolute', top: space.xs, right: space.xs },
});
