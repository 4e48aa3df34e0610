import { useIsFocused } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { CoveredContext, useOverlays } from '../../../components/overlays';
import { RoundButton } from '../../../components/RoundButton';
import { useContent, useRuntime } from '../../../store/hooks';
import { stories } from '../../../store/overlay';
import { arrange } from '../../../theme/arrange';
import { space } from '../../../theme/tokens';
import { useForeground } from '../../../utils/useForeground';
import { Byline } from '../../members/components/Byline';
import { DeliveryOf } from '../../outbox/components/Delivery';
import { useRemoveOwn } from '../../outbox/lib/useRemoveOwn';
import { useSafetyActions } from '../../safety/lib/useSafetyActions';
import { StoryAudience } from './StoryAudience';
import { StoryProgress } from './StoryProgress';
import { StoryReply } from './StoryReply';
import { StoryStage, type StoryMoves } from './StoryStage';

type StorySlideProps = StoryMoves & {
  id: string;
  seen: boolean;
  index: number;
  count: number;
};

export function StorySlide({
  id,
  seen,
  index,
  count,
  ...moves
}: StorySlideProps) {
  const { me, sender } = useRuntime();
  const [story, unsent] = useContent(stories, id);
  const { menu } = useOverlays();
  const safetyActions = useSafetyActions();
  const removeOwn = useRemoveOwn();
  const progress = useSharedValue(0);
  const [typing, setTyping] = useState(false);
  const [covered, focused, foreground] = [
    useContext(CoveredContext),
    useIsFocused(),
    useForeground(),
  ];
  const isOwn = story?.authorId === me;

  useEffect(() => {
    if (!seen && !isOwn) {
      sender.queue({ act: 'viewStory', id });
    }
  }, [sender, id, seen, isOwn]);

  return story ? (
    <>
      <View style={styles.band}>
        <StoryProgress count={count} index={index} progress={progress} />
        <View style={arrange.row}>
          <View style={arrange.fill}>
            <Byline memberId={story.authorId} at={story.createdAt} />
          </View>
          <RoundButton
            label="Story options"
            icon={Ellipsis}
            onPress={() =>
              menu('Story', [
                isOwn && removeOwn('story', id),
                ...safetyActions('story', id),
              ])
            }
          />
          <RoundButton label="Close stories" icon={X} onPress={moves.onClose} />
        </View>
      </View>
      <StoryStage
        media={story.media}
        progress={progress}
        paused={typing || covered || !focused || !foreground}
        {...moves}
      />
      {isOwn ? (
        <View style={styles.band}>
          {unsent ? (
            <DeliveryOf act="story" id={id} />
          ) : (
            <StoryAudience storyId={id} />
          )}
        </View>
      ) : (
        <StoryReply authorId={story.authorId} onTypingChange={setTyping} />
      )}
    </>
  ) : null;
}

const styles = StyleSheet.create({
  band: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
