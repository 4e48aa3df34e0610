import {
  eligibilitySchema,
  emailSchema,
  newPasswordSchema,
} from '@porchlight/domain/account';
import { Field } from '../../components/Field';
import { Frame } from '../../components/Frame';
import { ScrollBody } from '../../components/ScrollBody';
import { Submit } from '../../components/Submit';
import { useCheckedForm } from '../../components/useCheckedForm';
import {
  EligibilityFields,
  noEligibility,
} from '../../features/account/components/EligibilityFields';
import { useSession } from '../../features/account/lib/session';

const schema = eligibilitySchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen() {
  const { auth, enter } = useSession();
  const form = useCheckedForm({
    schema,
    initial: { email: '', password: '', ...noEligibility },
    blame: { emailTaken: 'email', underAge: 'birthDate' },
    onSubmit: values =>
      enter(async () => {
        await auth.createSignIn(values);
        await auth.createRecord(values.birthDate);
      }),
  });

  return (
    <Frame title="Create your account">
      <ScrollBody>
        <Field control={form.control} name="email" label="Email" kind="email" />
        <Field
          control={form.control}
          name="password"
          label="Password"
          kind="newPassword"
          hint="At least 8 characters."
        />
        <EligibilityFields control={form.control} />
        <Submit form={form} label="Sign up" />
      </ScrollBody>
    </Frame>
  );
}
