import isEqual from 'fast-deep-equal';
import { WordingForm } from '../../features/composer/components/WordingForm';
import { Absent } from '../../features/shell/components/Absent';
import { Page } from '../../features/shell/components/Page';
import { useContent, useRuntime } from '../../store/hooks';
import { posts } from '../../store/overlay';
import type { ScreenProps } from '../../utils/routes';

export function EditPostScreen({ navigation, route }: ScreenProps<'EditPost'>) {
  const { postId } = route.params;
  const { sender } = useRuntime();
  const [post] = useContent(posts, postId);
  const initial = post && {
    title: post.title,
    text: post.text,
    meetup: post.meetup,
  };

  return (
    <Page title={post?.meetup ? 'Edit meetup' : 'Edit post'}>
      {initial ? (
        <WordingForm
          // A draft belongs to the version that it began from.
          draftKey={`edit/${postId}/${post.meetup?.cancelled}`}
          kind={post.kind}
          initial={initial}
          label="Save"
          onSubmit={wording => {
            if (!isEqual(wording, initial)) {
              sender.queue({ act: 'editPost', id: postId, wording });
            }
            navigation.goBack();
          }}
        />
      ) : (
        <Absent
          loading={post === undefined}
          title="This post is no longer available"
        />
      )}
    </Page>
  );
}
