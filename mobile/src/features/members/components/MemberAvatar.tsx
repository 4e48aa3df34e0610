import { Avatar, type AvatarSize } from '../../../components/Avatar';
import { useMember } from '../../../store/hooks';
import { useMediaUri } from '../../media/lib/useMediaUri';

type MemberAvatarProps = { id: string; size?: AvatarSize };

export function MemberAvatar({ id, size }: MemberAvatarProps) {
  const member = useMember(id);
  const uri = useMediaUri(member?.avatarUrl);
  return (
    <Avatar seed={id} name={member?.displayName ?? ''} uri={uri} size={size} />
  );
}
