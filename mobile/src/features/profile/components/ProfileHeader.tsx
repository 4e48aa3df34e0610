import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import type { Member } from '@porchlight/domain/members';
import { withBadge } from '../../../components/CountBadge';
import { MemberText } from '../../../components/MemberText';
import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { useMe, useStored } from '../../../store/hooks';
import { selectMark } from '../../../store/marks';
import { selectIsModerator } from '../../../store/selectors';
import { arrange } from '../../../theme/arrange';
import { space } from '../../../theme/tokens';
import { useRoutes } from '../../../utils/routes';
import { compactCount } from '../../../utils/wording';
import { FollowButton } from '../../members/components/FollowButton';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { RichText } from '../../members/components/RichText';
import { useModerationCounts } from '../../moderation/lib/useModerationCounts';

function Count({
  value,
  label,
  onPress,
}: {
  value: number;
  label: string;
  onPress?(): void;
}) {
  const Holder = onPress ? Tappable : View;
  return (
    <Holder
      accessible
      onPress={onPress}
      style={[arrange.centre, arrange.touchable, styles.count]}
    >
      <Typography variant="heading">{compactCount(value)} </Typography>
      <Typography variant="caption" tone="muted">
        {value === 1 ? label.replace(/s$/, '') : label}
      </Typography>
    </Holder>
  );
}

function ModerationButton() {
  const { navigate } = useRoutes();
  const { cases, places } = useModerationCounts();
  return (
    <PillButton
      compact
      look="wash"
      icon={ShieldCheck}
      label={withBadge('Moderation', cases + places)}
      onPress={() => navigate('Moderation')}
    />
  );
}

export function ProfileHeader({ member }: { member: Member }) {
  const memberId = member.id;
  const { navigate } = useRoutes();
  const isOwn = useMe() === memberId;
  const isModerator = useStored(selectIsModerator);
  const followers = useStored(
    state => selectMark(state, 'follow', memberId).count,
  );

  return (
    <View style={[arrange.card, arrange.listed, styles.card]}>
      <MemberAvatar id={memberId} size="huge" />
      <View style={[arrange.centre, styles.wide]}>
        <MemberText
          role="heading"
          variant="title"
          text={member.displayName}
          style={styles.name}
        />
        <Typography tone="muted" centred>
          @{member.handle}
          {member.role === 'moderator' && ' · Moderator'}
        </Typography>
      </View>
      {member.bio ? (
        <View style={styles.bio}>
          <RichText text={member.bio} folds />
        </View>
      ) : null}
      <View style={[arrange.wrap, styles.wide]}>
        <Count value={member.postCount} label="posts" />
        <Count
          value={followers}
          label="followers"
          onPress={() => navigate('Follows', { memberId, side: 'followers' })}
        />
        <Count
          value={member.followingCount}
          label="following"
          onPress={() => navigate('Follows', { memberId, side: 'following' })}
        />
      </View>
      <View style={[arrange.wrap, arrange.centre, styles.wide]}>
        {isOwn ? (
          <>
            <PillButton
              compact
              look="quiet"
              label="Edit profile"
              onPress={() => navigate('EditProfile')}
            />
            <PillButton
              compact
              look="quiet"
              label="My invites"
              onPress={() => navigate('Invites')}
            />
            {isModerator && <ModerationButton />}
          </>
        ) : (
          <>
            <FollowButton memberId={memberId} />
            <PillButton
              compact
              look="quiet"
              label="Message"
              onPress={() => navigate('Conversation', { peerId: memberId })}
            />
          </>
        )}
      </View>
      {member.underReview && (
        <View style={styles.wide}>
          <Notice
            tone="lamp"
            icon={EyeOff}
            text="Your profile is hidden from others until a moderator reviews it."
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.lg },
  wide: { alignSelf: 'stretch' },
  name: { maxWidth: '100%', textAlign: 'center' },
  bio: { maxWidth: '100%' },
  count: { flexGrow: 1, minWidth: 72 },
});
