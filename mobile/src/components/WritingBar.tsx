import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fitsLimit, tidyText } from '@porchlight/domain/text';
import { arrange } from '../theme/arrange';
import { radii, sizes, space } from '../theme/tokens';
import { CharacterCounter } from './CharacterCounter';
import { fieldStyles, inputLook } from './FieldFrame';
import { Notice } from './Notice';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

type WritingBarProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  limit: number;
  /** True when there is something to send besides the text. */
  hasExtra?: boolean;
  leading?: ReactNode;
  above?: ReactNode;
  onSend(text: string): void;
};

/** The bar at the foot of a thread, a conversation or a story. */
export function WritingBar({
  label,
  value,
  limit,
  hasExtra,
  leading,
  above,
  onSend,
  ...input
}: WritingBarProps) {
  const text = tidyText(value);
  const fits = fitsLimit(text, limit);

  return (
    <View style={styles.bar}>
      {above}
      <Notice
        text={
          fits ? null : `Use at most ${limit.toLocaleString('en')} characters.`
        }
      />
      {text.length > limit * 0.8 && (
        <CharacterCounter text={text} limit={limit} />
      )}
      <View style={styles.line}>
        {leading}
        <View style={arrange.fill}>
          {/* An unseen copy of the text gives the input its height. */}
          <Typography
            aria-hidden
            numberOfLines={5}
            style={[styles.box, styles.gauge]}
          >
            {`${value}.`}
          </Typography>
          <TextInput
            multiline
            aria-label={label}
            placeholder={label}
            {...inputLook}
            value={value}
            style={[
              fieldStyles.box,
              fieldStyles.text,
              styles.box,
              StyleSheet.absoluteFill,
            ]}
            {...input}
          />
        </View>
        <RoundButton
          label="Send"
          icon={ArrowUp}
          look="lamp"
          disabled={!fits || !(text || hasExtra)}
          onPress={() => onSend(text)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  box: {
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  gauge: { opacity: 0 },
});
