import { useState } from 'react';
import { Linking, StyleSheet, Text, View } from 'react-native';
import { splitRichText, type TextPart } from '@porchlight/domain/richText';
import { MemberText } from '../../../components/MemberText';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { useAction } from '../../../components/useAction';
import { useRuntime } from '../../../store/hooks';
import { colors, sizes } from '../../../theme/tokens';
import { Problem } from '../../../utils/errors';
import { useOpenProfile } from '../../../utils/routes';

const FOLDED_LINES = 6;
const FOLDED_LENGTH = 400;

type RichTextProps = { text: string; folds?: boolean };

/** A member's words, with links and @handles that can be tapped. */
export function RichText({ text, folds }: RichTextProps) {
  const { call } = useRuntime();
  const openProfile = useOpenProfile();
  const [unfolded, setUnfolded] = useState(false);
  const isLong =
    text.length > FOLDED_LENGTH || text.split('\n').length > FOLDED_LINES + 2;
  const folded = folds && isLong && !unfolded;

  const follow = useAction(
    async (part: Exclude<TextPart, { kind: 'plain' }>) => {
      if (part.kind === 'link') {
        return Linking.openURL(part.href);
      }
      const { memberId } = await call('findHandle', { handle: part.handle });
      if (!memberId) {
        throw new Problem(`Nobody here is called ${part.text}.`);
      }
      openProfile(memberId);
    },
  );

  return text ? (
    <View>
      <MemberText text={text} numberOfLines={folded ? FOLDED_LINES : undefined}>
        {splitRichText(text).map((part, index) =>
          part.kind === 'plain' ? (
            part.text
          ) : (
            <Text
              key={index}
              role="link"
              onPress={() => follow.run(part)}
              style={styles.link}
            >
              {part.text}
            </Text>
          ),
        )}
      </MemberText>
      {folded && (
        <Tappable onPress={() => setUnfolded(true)} style={styles.more}>
          <Typography variant="strong" tone="muted">
            Show more
          </Typography>
        </Tappable>
      )}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  link: { color: colors.lamp, textDecorationLine: 'underline' },
  more: { justifyContent: 'center', minHeight: sizes.touch },
});
