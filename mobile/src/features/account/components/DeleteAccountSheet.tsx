import pLimit from 'p-limit';
import { z } from 'zod/v3';
import { passwordSchema } from '@porchlight/domain/account';
import type { CallableInput } from '@porchlight/domain/callables';
import { Field } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { Submit } from '../../../components/Submit';
import { Typography } from '../../../components/Typography';
import { useCheckedForm } from '../../../components/useCheckedForm';
import { useDevice } from '../../../device/device';
import { useRuntime } from '../../../store/hooks';
import { useSession } from '../lib/session';

export const ACCOUNT_DELETED = 'Your account has been deleted.';

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const { mediaStore } = useDevice();
  const { call } = useRuntime();
  const session = useSession();

  async function removeFiles(page: CallableInput<'listOwnMedia'>) {
    const { urls, rest } = await call('listOwnMedia', page);
    await pLimit(8).map(urls, url => mediaStore?.remove(url));
    if (rest.length > 0) {
      await removeFiles({ rest });
    }
  }

  const form = useCheckedForm({
    schema: z.object({ password: passwordSchema }),
    initial: { password: '' },
    blame: { wrongPassword: 'password' },
    async onSubmit({ password }) {
      await session.auth.confirmPassword(password);
      await removeFiles({});
      await call('deleteAccount', {});
      await session.signOut('everything', ACCOUNT_DELETED);
    },
  });

  return (
    <Sheet title="Delete my account" onClose={onClose}>
      <Typography tone="muted">
        Your profile, posts, photos and conversations will be erased for
        everyone. This cannot be undone.
      </Typography>
      <Field
        control={form.control}
        name="password"
        label="Password"
        kind="password"
      />
      <Submit form={form} look="danger" label="Delete for good" />
    </Sheet>
  );
}
