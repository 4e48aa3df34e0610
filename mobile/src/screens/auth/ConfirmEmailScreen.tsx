import { useEffect } from 'react';
import { z } from 'zod/v3';
import { SECOND } from '@porchlight/domain/limits';
import { refusals } from '@porchlight/domain/refusals';
import { useOverlays } from '../../components/overlays';
import { PillButton } from '../../components/PillButton';
import { Submit } from '../../components/Submit';
import { useAction } from '../../components/useAction';
import { useCheckedForm } from '../../components/useCheckedForm';
import { CorrectEmailSheet } from '../../features/account/components/CorrectEmailSheet';
import { JoiningStep } from '../../features/account/components/JoiningStep';
import {
  useSession,
  useSessionState,
} from '../../features/account/lib/session';
import { useStored } from '../../store/hooks';
import { logFailure, Problem } from '../../utils/errors';

const CHECK_EVERY_MS = 3 * SECOND;

export function ConfirmEmailScreen() {
  const { auth } = useSession();
  const { notice } = useSessionState();
  const { tell, present } = useOverlays();
  const email = useStored(state => state.account.identity?.email ?? '');

  useEffect(() => {
    const timer = setInterval(
      () => auth.checkVerified().catch(logFailure('checking the email')),
      CHECK_EVERY_MS,
    );
    return () => clearInterval(timer);
  }, [auth]);

  const check = useCheckedForm({
    schema: z.object({}),
    initial: {},
    async onSubmit() {
      if (!(await auth.checkVerified())) {
        throw new Problem(refusals.unverified);
      }
    },
  });
  const resend = useAction(() =>
    auth.sendVerification().then(() => tell('We’ve sent a new link.')),
  );

  const changeEmail = () =>
    present(close => <CorrectEmailSheet email={email} onClose={close} />);

  return (
    <JoiningStep
      number={1}
      title="Verify your email"
      text={`Open the link we sent to ${email}. This screen moves on by itself.`}
    >
      <Submit
        form={{ ...check, failure: check.failure ?? notice }}
        label="I’ve opened the link"
      />
      <PillButton
        look="quiet"
        label="Resend the link"
        busy={resend.busy}
        onPress={resend.run}
      />
      <PillButton
        look="bare"
        label="Wrong address? Change it"
        onPress={changeEmail}
      />
    </JoiningStep>
  );
}
