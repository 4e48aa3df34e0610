import { useMember } from '../../../store/hooks';

export function useName(memberId: string | null) {
  const member = useMember(memberId);
  return member === null ? 'A member' : (member?.displayName ?? '…');
}
