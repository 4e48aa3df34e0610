import { z } from 'zod/v3';
import { newPasswordSchema, passwordSchema } from '@porchlight/domain/account';
import { Field } from '../../components/Field';
import { useOverlays } from '../../components/overlays';
import { ScrollBody } from '../../components/ScrollBody';
import { Submit } from '../../components/Submit';
import { useCheckedForm } from '../../components/useCheckedForm';
import { useSession } from '../../features/account/lib/session';
import { Page } from '../../features/shell/components/Page';
import type { ScreenProps } from '../../utils/routes';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const { auth } = useSession();
  const { tell } = useOverlays();
  const form = useCheckedForm({
    schema: z.object({ current: passwordSchema, next: newPasswordSchema }),
    initial: { current: '', next: '' },
    blame: { wrongPassword: 'current' },
    async onSubmit({ current, next }) {
      await auth.changePassword(current, next);
      tell('Your password has been changed.');
      navigation.goBack();
    },
  });

  return (
    <Page title="Change password">
      <ScrollBody>
        <Field
          control={form.control}
          name="current"
          label="Current password"
          kind="password"
        />
        <Field
          control={form.control}
          name="next"
          label="New password"
          kind="newPassword"
          hint="At least 8 characters."
        />
        <Submit form={form} label="Save" />
      </ScrollBody>
    </Page>
  );
}
