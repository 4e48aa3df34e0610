import type { LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Hint } from '../../components/Hint';
import { JumpPill } from '../../components/JumpPill';
import { CatchUp } from '../../features/feed/components/CatchUp';
import { useFeed } from '../../features/feed/lib/useFeed';
import { Suggestions } from '../../features/members/components/Suggestions';
import { PostList } from '../../features/posts/components/PostList';
import {
  TabPage,
  useTabListPadding,
} from '../../features/shell/components/TabPage';
import { arrange } from '../../theme/arrange';
import { logFailure } from '../../utils/errors';
import { useRoutes } from '../../utils/routes';

const quietFeed = (
  <View style={arrange.gutter}>
    <Hint
      icon={Sparkles}
      title="Your feed is quiet"
      text="Follow a few neighbours and their posts will show up here."
    />
    <Suggestions />
  </View>
);

export function FeedScreen() {
  const { navigate } = useRoutes();
  const { ids, paging, latestOwnId, hasNew, showNew } = useFeed();
  const list = useRef<LegendListRef>(null);
  const [jumps, setJumps] = useState(0);
  useScrollToTop(list);

  const toTop = () => {
    list.current
      ?.scrollToOffset({ offset: 0, animated: false })
      .catch(logFailure('scrolling'));
  };
  useEffect(() => (jumps > 0 ? toTop() : undefined), [jumps]);
  useEffect(() => (latestOwnId ? toTop() : undefined), [latestOwnId]);

  function jumpToNew() {
    showNew();
    setJumps(jumps + 1);
  }

  return (
    <TabPage
      title="Porchlight"
      create={{
        label: 'New post',
        icon: Plus,
        onPress: () => navigate('Composer'),
      }}
    >
      <PostList
        ref={list}
        shape="cards"
        data={ids}
        paging={{
          ...paging,
          refresh: async () => paging.refresh?.().then(jumpToNew),
        }}
        header={<CatchUp postIds={ids} />}
        contentContainerStyle={useTabListPadding()}
        empty={quietFeed}
      />
      {hasNew && <JumpPill label="New posts" to="top" onPress={jumpToNew} />}
    </TabPage>
  );
}
