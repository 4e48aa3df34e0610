import type { DecodedIdToken } from 'firebase-admin/auth';
import { onCall, type CallableRequest } from 'firebase-functions/https';
import {
  callableInputs,
  type CallableName,
  type CallableResult,
  type CheckedInput,
} from '@porchlight/domain/callables';
import { readAccess } from './firestore';
import { refusal } from './refusal';
import { throttle } from './throttle';

type Audience = 'signedIn' | 'verified' | 'member' | 'moderator';

export type Caller = { uid: string; token: DecodedIdToken; hidden: string[] };

// A token outlives a suspension by up to an hour, so `access` decides.
async function admit(request: CallableRequest, audience: Audience) {
  if (!request.auth) {
    throw refusal('signedOut');
  }
  const { uid, token } = request.auth;
  if (audience !== 'signedIn' && !token.email_verified) {
    throw refusal('unverified');
  }
  const access = await readAccess(uid);
  const status = access?.status ?? 'pending_code';
  const mayBePending = audience === 'signedIn' || audience === 'verified';
  if (status !== 'active' && !(mayBePending && status === 'pending_code')) {
    throw refusal('notMember');
  }
  if (audience === 'moderator' && access?.role !== 'moderator') {
    throw refusal('notModerator');
  }
  return { uid, token, hidden: access?.hidden ?? [] };
}

export function callable<Name extends CallableName>(
  name: Name,
  guard: { for: Audience; perMinute?: number },
  handle: (
    input: CheckedInput<Name>,
    caller: Caller,
  ) => Promise<CallableResult<Name>>,
) {
  return onCall(async request => {
    const caller = await admit(request, guard.for);
    const input = callableInputs[name].safeParse(request.data ?? {});
    if (!input.success) {
      const worded = input.error.issues.find(({ code }) => code === 'custom');
      throw refusal('invalid', worded?.message);
    }
    if (guard.perMinute) {
      await throttle(caller.uid, name, guard.perMinute);
    }
    return handle(input.data, caller);
  });
}
