import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useOverlays } from '../../../components/overlays';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { useContent, useMe } from '../../../store/hooks';
import { messages } from '../../../store/overlay';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { timeOfDay } from '../../../utils/wording';
import { MediaGallery } from '../../media/components/MediaGallery';
import { RichText } from '../../members/components/RichText';
import { DeliveryOf } from '../../outbox/components/Delivery';
import { useRemoveOwn } from '../../outbox/lib/useRemoveOwn';
import { useSafetyActions } from '../../safety/lib/useSafetyActions';
import { useCopyActions } from '../../sharing/lib/useCopyActions';
import type { Line } from '../lib/useConversation';
import { SharedPost } from './SharedPost';

export const Bubble = memo(({ id, day, startsRun }: Line) => {
  const [message, unsent] = useContent(messages, id);
  const isOwn = useMe() === message?.senderId;
  const { menu } = useOverlays();
  const { copyText } = useCopyActions();
  const safetyActions = useSafetyActions();
  const removeOwn = useRemoveOwn();
  if (!message) {
    return null;
  }
  const { text, media, sharedPostId, sentAt, readAt } = message;
  const [Tick, receipt] = readAt ? [CheckCheck, 'Read'] : [Check, 'Sent'];
  const openMenu = () =>
    menu('Message', [
      copyText(text),
      isOwn && removeOwn('message', id),
      ...safetyActions('message', id),
    ]);

  return (
    <View style={[styles.line, startsRun && styles.runStart]}>
      {day && (
        <Typography variant="caption" tone="soft" centred style={styles.day}>
          {day}
        </Typography>
      )}
      <Pressable
        role="article"
        accessible={false}
        tabIndex={-1}
        onLongPress={openMenu}
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.theirs,
          !!(media || sharedPostId) && styles.framed,
        ]}
      >
        {media && <MediaGallery media={[media]} />}
        {sharedPostId && <SharedPost postId={sharedPostId} />}
        <View style={styles.words}>
          <RichText text={text} />
          {unsent ? (
            <DeliveryOf act="message" id={id} />
          ) : (
            <Tappable
              aria-label={`${isOwn ? receipt : 'Received'}, ${timeOfDay(sentAt)}. Message options`}
              hitSlop={sizes.smallIcon}
              onPress={openMenu}
              style={styles.facts}
            >
              <Typography variant="caption" tone="muted">
                {timeOfDay(sentAt)}
              </Typography>
              {isOwn && (
                <Tick
                  size={sizes.smallIcon}
                  color={readAt ? colors.lamp : colors.muted}
                />
              )}
            </Tappable>
          )}
        </View>
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingTop: 2 },
  runStart: { paddingTop: space.md },
  day: { paddingBottom: space.md },
  bubble: {
    maxWidth: '82%',
    padding: space.xs,
    borderRadius: radii.media + space.xs,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.sm,
    backgroundColor: colors.ownBubble,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.sm,
    backgroundColor: colors.raised,
  },
  framed: { width: '76%' },
  words: { gap: 2, paddingHorizontal: 10, paddingVertical: space.xs },
  facts: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: space.xs,
  },
});
