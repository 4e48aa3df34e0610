import type { LegendListRef } from '@legendapp/list/react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Hint } from '../../components/Hint';
import { PagedList } from '../../components/PagedList';
import { CommentBar } from '../../features/comments/components/CommentBar';
import { CommentRow } from '../../features/comments/components/CommentRow';
import { useThread } from '../../features/comments/lib/useThread';
import { PostCard } from '../../features/posts/components/PostCard';
import { kindNames } from '../../features/posts/lib/kinds';
import { Absent } from '../../features/shell/components/Absent';
import { Page } from '../../features/shell/components/Page';
import { useContent } from '../../store/hooks';
import { posts } from '../../store/overlay';
import { logFailure } from '../../utils/errors';
import type { ScreenProps } from '../../utils/routes';

const renderComment = ({ item }: { item: string }) => <CommentRow id={item} />;

function Thread({ postId, title }: { postId: string; title: string }) {
  const { ids, paging } = useThread(postId);
  const list = useRef<LegendListRef>(null);
  const [justSent, setJustSent] = useState('');

  const index = ids.indexOf(justSent);
  useEffect(() => {
    if (index >= 0) {
      setJustSent('');
      list.current
        ?.scrollToIndex({ index, viewPosition: 0.5 })
        .catch(logFailure('scrolling'));
    }
  }, [index]);

  return (
    <Page
      title={title}
      footer={<CommentBar postId={postId} onSent={setJustSent} />}
    >
      <PagedList
        ref={list}
        shape="rows"
        data={ids}
        paging={paging}
        keyExtractor={String}
        renderItem={renderComment}
        header={<PostCard id={postId} unfolded />}
        empty={
          <Hint
            icon={MessageCircle}
            title="No comments yet"
            text="Be the first to say something."
          />
        }
      />
    </Page>
  );
}

export function PostScreen({ route }: ScreenProps<'Post'>) {
  const { postId } = route.params;
  const [post, unsent] = useContent(posts, postId);

  return post && !unsent ? (
    <Thread key={postId} postId={postId} title={kindNames[post.kind]} />
  ) : (
    <Page title="Post">
      <ScrollView>
        {post ? (
          <PostCard id={postId} unfolded />
        ) : (
          <Absent
            loading={post === undefined}
            title="This post is no longer available"
          />
        )}
      </ScrollView>
    </Page>
  );
}
