import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useMemo } from 'react';
import { notificationList, notificationTable } from '../../api/notifications';
import { Hint } from '../../components/Hint';
import { PagedList } from '../../components/PagedList';
import { SectionLabel } from '../../components/SectionLabel';
import { NotificationRow } from '../../features/notifications/components/NotificationRow';
import { useUnreadNotifications } from '../../features/notifications/lib/useUnreadNotifications';
import { Page } from '../../features/shell/components/Page';
import { LiveRow } from '../../features/shell/components/RowList';
import { useRuntime } from '../../store/hooks';
import { useList } from '../../store/useList';
import { arrange } from '../../theme/arrange';
import type { ScreenProps } from '../../utils/routes';
import { dayHeading } from '../../utils/wording';

const renderRow = ({ item }: { item: { id: string; day?: string } }) => (
  <>
    {item.day && <SectionLabel style={arrange.gutter}>{item.day}</SectionLabel>}
    <LiveRow id={item.id} table={notificationTable} Card={NotificationRow} />
  </>
);

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const { me, sender } = useRuntime();
  const { entries, paging } = useList(notificationList(me));
  const [newestUnread] = useUnreadNotifications();
  const isListed = entries.some(({ order }) => order === newestUnread);
  const upTo = useIsFocused() && isListed ? newestUnread : undefined;

  useEffect(() => {
    if (upTo) {
      sender.queue({ act: 'readNotifications', id: me, upTo });
    }
  }, [sender, me, upTo]);

  const rows = useMemo(
    () =>
      entries.map(({ id, order }, index) => ({
        id,
        day: dayHeading(Number(order), Number(entries[index - 1]?.order)),
      })),
    [entries],
  );

  return (
    <Page title="Notifications">
      <PagedList
        shape="rows"
        data={rows}
        paging={paging}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        empty={
          <Hint
            icon={Bell}
            title="Nothing yet"
            text="Likes, comments, mentions and new followers show up here."
            action={{
              label: 'Create a post',
              onPress: () => navigation.navigate('Composer'),
            }}
          />
        }
      />
    </Page>
  );
}
