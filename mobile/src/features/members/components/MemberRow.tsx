import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { useMe, useMember } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { useOpenProfile } from '../../../utils/routes';
import { FollowButton } from './FollowButton';
import { MemberAvatar } from './MemberAvatar';

type MemberRowProps = {
  id: string;
  note?: string;
  /** In place of the follow button; null for nothing. */
  action?: ReactNode;
  /** In place of opening the profile. */
  onPress?(id: string): void;
  style?: StyleProp<ViewStyle>;
};

export function MemberRow({
  id,
  note,
  action,
  onPress,
  style,
}: MemberRowProps) {
  const member = useMember(id);
  const isOwn = useMe() === id;
  const openProfile = useOpenProfile();

  return member === null ? null : (
    <View style={[arrange.row, style]}>
      <ListRow
        title={member?.displayName ?? '…'}
        detail={
          member && [`@${member.handle}`, note].filter(Boolean).join(' · ')
        }
        leading={<MemberAvatar id={id} />}
        onPress={() => (onPress ?? openProfile)(id)}
        style={arrange.fill}
      />
      {action === undefined ? !isOwn && <FollowButton memberId={id} /> : action}
    </View>
  );
}
