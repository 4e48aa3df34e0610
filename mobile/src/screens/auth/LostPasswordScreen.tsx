import MailCheck from 'lucide-react-native/icons/mail-check';
import { z } from 'zod/v3';
import { emailSchema } from '@porchlight/domain/account';
import { Field } from '../../components/Field';
import { Frame } from '../../components/Frame';
import { Hint } from '../../components/Hint';
import { ScrollBody } from '../../components/ScrollBody';
import { Submit } from '../../components/Submit';
import { useCheckedForm } from '../../components/useCheckedForm';
import { useSession } from '../../features/account/lib/session';
import type { ScreenProps } from '../../utils/routes';

export function LostPasswordScreen({
  navigation,
  route,
}: ScreenProps<'LostPassword'>) {
  const { auth } = useSession();
  const form = useCheckedForm({
    schema: z.object({ email: emailSchema }),
    initial: route.params,
    onSubmit: ({ email }) => auth.sendPasswordReset(email),
  });

  return (
    <Frame title="Forgot password">
      <ScrollBody>
        {form.formState.isSubmitSuccessful ? (
          <Hint
            icon={MailCheck}
            title="Check your email"
            text="If that address has an account, a link to choose a new password is on its way."
            action={{ label: 'Back to sign in', onPress: navigation.goBack }}
          />
        ) : (
          <>
            <Field
              control={form.control}
              name="email"
              label="Email"
              kind="email"
              onSubmitEditing={form.submit}
            />
            <Submit form={form} label="Send reset link" />
          </>
        )}
      </ScrollBody>
    </Frame>
  );
}
