import { useEffect } from 'react';
import { useCommunity } from '../../config/community';
import { ACCOUNT_DELETED } from '../../features/account/components/DeleteAccountSheet';
import { useSession } from '../../features/account/lib/session';
import { useStored } from '../../store/hooks';
import { logFailure } from '../../utils/errors';

/** Signs out a suspended or deleted account, and says why. A suspended member's unsent work is kept. */
export function ClosedAccount() {
  const { signOut } = useSession();
  const { contactEmail } = useCommunity();
  const deleted = useStored(
    state => state.account.access?.status === 'deleting',
  );
  const reason = useStored(state => state.account.access?.suspensionReason);

  useEffect(() => {
    const suspended = `Your account is suspended: “${reason}” To appeal, write to ${contactEmail}.`;
    (deleted
      ? signOut('everything', ACCOUNT_DELETED)
      : signOut('cache', suspended)
    ).catch(logFailure('signing out'));
  }, [signOut, deleted, reason, contactEmail]);

  return null;
}
