import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { callableInputs } from '@porchlight/domain/callables';
import { Field } from '../../components/Field';
import { Submit } from '../../components/Submit';
import { useCheckedForm } from '../../components/useCheckedForm';
import { JoiningStep } from '../../features/account/components/JoiningStep';
import { useWaitingLink } from '../../features/account/lib/waitingLink';
import { useRuntime } from '../../store/hooks';
import { typeScale } from '../../theme/tokens';

export function InviteCodeScreen() {
  const { call } = useRuntime();
  const { link } = useWaitingLink();
  const form = useCheckedForm({
    schema: callableInputs.redeemInvite,
    initial: { code: '' },
    blame: {
      codeUnknown: 'code',
      codeUsed: 'code',
      codeRevoked: 'code',
      codeExpired: 'code',
    },
    onSubmit: input => call('redeemInvite', input),
  });

  const { setValue } = form;
  useEffect(() => {
    if (link?.kind === 'invite') {
      setValue('code', link.id);
    }
  }, [link, setValue]);

  return (
    <JoiningStep
      number={2}
      title="Enter your invite code"
      text="Everyone here was invited. Ask a member for one of their codes."
    >
      <Field
        control={form.control}
        name="code"
        label="Invite code"
        hint="8 letters and digits."
        kind="verbatim"
        autoCapitalize="characters"
        onSubmitEditing={form.submit}
        style={styles.code}
      />
      <Submit form={form} label="Join" />
    </JoiningStep>
  );
}

const styles = StyleSheet.create({
  code: { ...typeScale.title, letterSpacing: 4, textAlign: 'center' },
});
