import { customAlphabet } from 'nanoid/non-secure';
import { z } from 'zod/v3';

// Ids are made of segments joined by "_", the owner first, so rules and lists
// know whom a document concerns without reading it. They are not secrets.
export const randomId = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ',
  16,
);

export const idSchema = z.string().regex(/^[A-Za-z0-9]\w{0,299}$/);

export const pairId = (ownerId: string, otherId: string) =>
  `${ownerId}_${otherId}`;

export const newOwnedId = (ownerId: string) => pairId(ownerId, randomId());

/** For a comment, addressed to a post, and a message, addressed to a member. */
export const newAddressedId = (ownerId: string, addresseeId: string) =>
  pairId(newOwnedId(ownerId), addresseeId);

export const ownerOf = (id: string) => id.replace(/_.*/, '');

export const otherOfPair = (id: string) => id.slice(id.indexOf('_') + 1);

export const addresseeOf = (id: string) => otherOfPair(otherOfPair(id));

export const conversationIdOf = (memberId: string, peerId: string) =>
  [memberId, peerId].sort().join('_');

export const messagePath = (id: string) =>
  `conversations/${conversationIdOf(ownerOf(id), addresseeOf(id))}/messages/${id}`;

export function namesAnyOf(path: string, memberIds: readonly string[]) {
  return (
    memberIds.length > 0 &&
    path.split(/[_/]/).some(segment => memberIds.includes(segment))
  );
}
