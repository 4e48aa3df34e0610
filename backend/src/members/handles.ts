import { mentionedHandles } from '@porchlight/domain/richText';
import { read } from '../platform/firestore';

// Firestore reserves ids of the form __name__, which is a valid handle.
export const handlePath = (handle: string) => `handles/@${handle}`;

export const holderOf = async (handle: string) =>
  (await read<{ uid: string }>(handlePath(handle)))?.uid ?? null;

export async function mentionedMembers(text: string): Promise<string[]> {
  const holders = await Promise.all(mentionedHandles(text).map(holderOf));
  return holders.filter(uid => uid !== null);
}
