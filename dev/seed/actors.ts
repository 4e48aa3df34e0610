import type { CallableRequest } from 'firebase-functions/https';
import type {
  CallableInput,
  CallableName,
  CallableResult,
} from '@porchlight/domain/callables';
import { newAddressedId, newOwnedId, randomId } from '@porchlight/domain/ids';
import type { MediaRef } from '@porchlight/domain/media';
import type { PlaceDetails } from '@porchlight/domain/places';
import type { NewPost } from '@porchlight/domain/posts';
import { makeCodes, setRole } from '../../backend/operator/acts';
import * as functions from '../../backend/src';
import { auth, db } from '../../backend/src/platform/firestore';
import { changeOf, type Write } from '../../mobile/src/api/writes';
import { TEST_PASSWORD, testEmail } from './testLogins';

type Extras = { media?: MediaRef[]; at?: Date };

export type Actor = ReturnType<typeof actorFor>;

/** Acts for a member through the Admin SDK, with the app's own writes and the real functions. */
export function actorFor(id: string) {
  async function write(
    what: Write,
    { media = [], at = new Date() }: Extras = {},
  ) {
    const { path, fields, merges = false } = changeOf(what, id, media, at);
    await (fields
      ? db.doc(path).set(fields, { merge: merges })
      : db.doc(path).delete());
    return what.id;
  }
  const marking =
    (act: 'follow' | 'like' | 'rsvp') =>
    (targetId: string, on = true, extras?: Extras) =>
      write({ act, id: targetId, on, others: 0 }, extras);

  return {
    id,
    write,
    follow: marking('follow'),
    like: marking('like'),
    rsvp: marking('rsvp'),

    call<Name extends CallableName>(name: Name, data: CallableInput<Name>) {
      const token = { email_verified: true, auth_time: Date.now() / 1000 };
      const request = { data, auth: { uid: id, token } } as CallableRequest;
      return functions[name].run(request) as Promise<CallableResult<Name>>;
    },

    post(
      text: string,
      { media, at, ...fields }: Partial<NewPost> & Extras = {},
    ) {
      const post = {
        kind: media ? 'photo' : 'text',
        title: '',
        text,
        meetup: null,
        ...fields,
      } as const;
      return write({ act: 'post', id: newOwnedId(id), post }, { media, at });
    },

    comment: (
      postId: string,
      text: string,
      { parentId, ...extras }: Extras & { parentId?: string } = {},
    ) =>
      write(
        {
          act: 'comment',
          id: newAddressedId(id, postId),
          text,
          parentId: parentId ?? null,
        },
        extras,
      ),

    story: (media: MediaRef, at?: Date) =>
      write({ act: 'story', id: newOwnedId(id) }, { media: [media], at }),

    message: (
      peerId: string,
      text: string,
      { sharedPostId, ...extras }: Extras & { sharedPostId?: string } = {},
    ) =>
      write(
        {
          act: 'message',
          id: newAddressedId(id, peerId),
          text,
          sharedPostId: sharedPostId ?? null,
        },
        extras,
      ),

    suggest: (place: PlaceDetails) =>
      write({ act: 'place', id: randomId(), place }),
  };
}

/** Someone who has signed up, and has no code yet. */
export async function addInvitee(handle: string, emailVerified = true) {
  const email = testEmail(handle);
  const actor = actorFor(
    (await auth.createUser({ email, emailVerified, password: TEST_PASSWORD }))
      .uid,
  );
  await actor.call('createAccount', {
    birthDate: '1990-05-17',
    utcOffset: 0,
    acceptsRules: true,
  });
  return { ...actor, email, handle };
}

type Joining = {
  handle: string;
  bio?: string;
  code?: string;
  moderator?: boolean;
};

export async function addMember(
  name: string,
  { handle, bio = '', code, moderator }: Joining,
) {
  const member = await addInvitee(handle);
  await member.call('redeemInvite', {
    code: code ?? String(await makeCodes(1)),
  });
  await member.call('createProfile', { handle, displayName: name, bio });
  await (moderator && setRole(handle, 'moderator'));
  return { ...member, name, bio };
}

export async function unusedCodeOf(ownerId: string | null) {
  const { docs } = await db
    .collection('inviteCodes')
    .where('ownerId', '==', ownerId)
    .where('state', '==', 'unused')
    .get();
  return docs.find(code => code.get('expiresAt').toMillis() > Date.now())?.id;
}
