import { credentialsSchema } from '@porchlight/domain/account';
import { refusals } from '@porchlight/domain/refusals';
import { Field } from '../../components/Field';
import { Frame } from '../../components/Frame';
import { PillButton } from '../../components/PillButton';
import { ScrollBody } from '../../components/ScrollBody';
import { Submit } from '../../components/Submit';
import { useCheckedForm } from '../../components/useCheckedForm';
import { useSession } from '../../features/account/lib/session';
import { Problem } from '../../utils/errors';
import type { ScreenProps } from '../../utils/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { auth, enter } = useSession();
  const form = useCheckedForm({
    schema: credentialsSchema,
    initial: { email: '', password: '' },
    blame: { wrongPassword: 'password' },
    onSubmit: credentials =>
      enter(async () => {
        if (!(await auth.signIn(credentials)).verified) {
          throw new Problem(refusals.unverified);
        }
      }),
  });

  return (
    <Frame title="Welcome back">
      <ScrollBody>
        <Field
          control={form.control}
          name="email"
          label="Email"
          kind="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <Field
          control={form.control}
          name="password"
          label="Password"
          kind="password"
          onSubmitEditing={form.submit}
        />
        <Submit form={form} label="Sign in" />
        <PillButton
          look="bare"
          label="Forgot password?"
          onPress={() =>
            navigation.navigate('LostPassword', {
              email: form.getValues('email'),
            })
          }
        />
      </ScrollBody>
    </Frame>
  );
}
