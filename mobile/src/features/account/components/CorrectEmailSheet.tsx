import { credentialsSchema } from '@porchlight/domain/account';
import { Field } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { Submit } from '../../../components/Submit';
import { useCheckedForm } from '../../../components/useCheckedForm';
import { useSession } from '../lib/session';

type CorrectEmailSheetProps = { email: string; onClose(): void };

export function CorrectEmailSheet({ email, onClose }: CorrectEmailSheetProps) {
  const { auth, enter } = useSession();
  const form = useCheckedForm({
    schema: credentialsSchema,
    initial: { email, password: '' },
    blame: { wrongPassword: 'password', emailTaken: 'email' },
    onSubmit: credentials =>
      enter(() => auth.correctEmail(credentials)).then(onClose),
  });

  return (
    <Sheet title="Change email" onClose={onClose}>
      <Field control={form.control} name="email" label="Email" kind="email" />
      <Field
        control={form.control}
        name="password"
        label="Password"
        kind="password"
      />
      <Submit form={form} label="Send the link there" />
    </Sheet>
  );
}
