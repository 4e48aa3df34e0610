import { PillButton } from '../../../components/PillButton';
import { useMark } from '../../../store/hooks';
import { useName } from '../lib/useName';

export function FollowButton({ memberId }: { memberId: string }) {
  const { on, toggle } = useMark('follow', memberId);
  const label = on ? 'Unfollow' : 'Follow';
  return (
    <PillButton
      compact
      look={on ? 'quiet' : 'lamp'}
      label={label}
      aria-label={`${label} ${useName(memberId)}`}
      onPress={toggle}
    />
  );
}
