import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import TextIcon from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { View } from 'react-native';
import type { Member } from '@porchlight/domain/members';
import { liveMemberTable } from '../../api/members';
import { postsBy } from '../../api/posts';
import { Choices } from '../../components/Choices';
import { Hint } from '../../components/Hint';
import { useOverlays } from '../../components/overlays';
import { RoundButton } from '../../components/RoundButton';
import { PostList } from '../../features/posts/components/PostList';
import { usePostList } from '../../features/posts/lib/usePostList';
import { ProfileHeader } from '../../features/profile/components/ProfileHeader';
import { useSafetyActions } from '../../features/safety/lib/useSafetyActions';
import { useCopyActions } from '../../features/sharing/lib/useCopyActions';
import { Absent } from '../../features/shell/components/Absent';
import { Page } from '../../features/shell/components/Page';
import { useMe, useStored, useWatched } from '../../store/hooks';
import { selectMember } from '../../store/overlay';
import { arrange } from '../../theme/arrange';
import { useRoutes, type ScreenProps } from '../../utils/routes';

const sections = [
  { value: 'tiles', label: 'Photos', icon: Images },
  { value: 'cards', label: 'Posts', icon: TextIcon },
] as const;

function MemberPosts({ member }: { member: Member }) {
  const me = useMe();
  const { navigate } = useRoutes();
  const [shape, setShape] = useState<'tiles' | 'cards'>('tiles');
  const isOwn = me === member.id;
  const photos = shape === 'tiles';
  const { ids, paging } = usePostList(
    postsBy(me, member.id, photos),
    kind => isOwn && photos === (kind === 'photo'),
  );

  // A member with no photos opens on their other posts.
  const [isDecided, setDecided] = useState(false);
  if (!isDecided && paging.status === 'ready') {
    setDecided(true);
    setShape(ids.length === 0 && member.postCount > 0 ? 'cards' : shape);
  }

  return (
    <PostList
      shape={shape}
      data={ids}
      paging={paging}
      header={
        <>
          <ProfileHeader member={member} />
          <View style={arrange.listed}>
            <Choices
              label="Show"
              options={sections}
              value={shape}
              onChange={setShape}
            />
          </View>
        </>
      }
      empty={
        <Hint
          icon={photos ? Images : TextIcon}
          title={photos ? 'No photos yet' : 'No other posts yet'}
          text={`What ${isOwn ? 'you share' : `${member.displayName} shares`} will show up here.`}
          action={
            isOwn
              ? { label: 'Create a post', onPress: () => navigate('Composer') }
              : undefined
          }
        />
      }
    />
  );
}

export function MemberScreen({ navigation, route }: ScreenProps<'Profile'>) {
  const { memberId } = route.params;
  const isOwn = useMe() === memberId;
  useWatched(liveMemberTable, memberId);
  const member = useStored(state => selectMember(state, memberId));
  const { menu } = useOverlays();
  const { copyLink } = useCopyActions();
  const safetyActions = useSafetyActions();

  const openMenu = () =>
    menu('Profile', [
      copyLink({ kind: 'profile', id: memberId }),
      ...safetyActions('user', memberId),
    ]);

  return (
    <Page
      title="Profile"
      actions={
        <>
          {member && (
            <RoundButton
              label="Profile options"
              icon={Ellipsis}
              onPress={openMenu}
            />
          )}
          {isOwn && (
            <RoundButton
              label="Settings"
              icon={Settings}
              onPress={() => navigation.navigate('Settings')}
            />
          )}
        </>
      }
    >
      {!member && (
        <Absent
          loading={member === undefined}
          title="This profile isn’t available"
        />
      )}
      {member &&
        (member.underReview && !isOwn ? (
          <Absent
            loading={false}
            title="This profile is under review"
            text="It is hidden until a moderator has looked at it."
          />
        ) : (
          <MemberPosts member={member} />
        ))}
    </Page>
  );
}
