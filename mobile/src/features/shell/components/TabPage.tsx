import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CountBadge, withBadge } from '../../../components/CountBadge';
import { RoundButton } from '../../../components/RoundButton';
import { Tappable } from '../../../components/Tappable';
import { useMe, useStored } from '../../../store/hooks';
import { selectIsModerator } from '../../../store/selectors';
import { colors, sizes, space } from '../../../theme/tokens';
import { useRoutes } from '../../../utils/routes';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { useModerationCounts } from '../../moderation/lib/useModerationCounts';
import { useUnreadNotifications } from '../../notifications/lib/useUnreadNotifications';
import { Page } from './Page';

/** Ends a tab's list clear of the tab bar and the create button. */
export function useTabListPadding() {
  const barHeight = useBottomTabBarHeight();
  return useMemo(
    () => ({ paddingBottom: barHeight + sizes.touch + space.xl }),
    [barHeight],
  );
}

function OwnAvatar({ badge }: { badge?: number }) {
  const me = useMe();
  const { navigate } = useRoutes();
  return (
    <Tappable
      aria-label={withBadge('My profile', badge)}
      onPress={() => navigate('Profile', { memberId: me })}
    >
      <MemberAvatar id={me} />
      <CountBadge count={badge} corner />
    </Tappable>
  );
}

function ModeratorAvatar() {
  const { cases, places } = useModerationCounts();
  return <OwnAvatar badge={cases + places} />;
}

function HeaderButtons() {
  const { navigate } = useRoutes();
  const unread = useUnreadNotifications().length;
  return (
    <>
      <RoundButton
        label="Search"
        icon={Search}
        onPress={() => navigate('Search')}
      />
      <RoundButton
        label="Notifications"
        icon={Bell}
        badge={unread}
        onPress={() => navigate('Notifications')}
      />
      {useStored(selectIsModerator) ? <ModeratorAvatar /> : <OwnAvatar />}
    </>
  );
}

type TabPageProps = {
  title: string;
  create: { label: string; icon: LucideIcon; onPress(): void } | null;
  children: ReactNode;
};

export function TabPage({ title, create, children }: TabPageProps) {
  const bottom = useBottomTabBarHeight() + space.md;
  return (
    <Page tab title={title} actions={<HeaderButtons />}>
      {children}
      {create && (
        <RoundButton
          large
          look="lamp"
          style={[styles.create, { bottom }]}
          {...create}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  create: {
    position: 'absolute',
    right: space.lg,
    boxShadow: `0 0 0 3px ${colors.ground}, 0 4px 24px ${colors.lampEdge}`,
  },
});
