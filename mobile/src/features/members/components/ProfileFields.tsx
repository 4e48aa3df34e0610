import type { Control, FieldPathByValue } from 'react-hook-form';
import { limits } from '@porchlight/domain/limits';
import type { Profile } from '@porchlight/domain/members';
import { Field } from '../../../components/Field';

export function ProfileFields<Values extends Profile>({
  control,
}: {
  control: Control<Values>;
}) {
  const named = (name: keyof Profile) => ({
    control,
    name: name as FieldPathByValue<Values, string>,
  });
  return (
    <>
      <Field
        {...named('displayName')}
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field
        {...named('bio')}
        label="Bio"
        multiline
        limit={limits.bio}
        placeholder="A line about you (optional)"
      />
    </>
  );
}
