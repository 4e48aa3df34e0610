import { StyleSheet } from 'react-native';
import { z } from 'zod/v3';
import { limits } from '@porchlight/domain/limits';
import type { MediaRef } from '@porchlight/domain/media';
import { firstCharacters, line } from '@porchlight/domain/text';
import { Field } from '../../../components/Field';
import { PillButton } from '../../../components/PillButton';
import { Sheet } from '../../../components/Sheet';
import { useCheckedForm } from '../../../components/useCheckedForm';
import { radii } from '../../../theme/tokens';
import { MediaImage } from './MediaImage';

const description = line(limits.photoDescription);
const schema = z.object({ alt: description });

type DescriptionSheetProps = { photo: MediaRef; onDone(alt: string): void };

export function DescriptionSheet({ photo, onDone }: DescriptionSheetProps) {
  const { control, getValues, submit } = useCheckedForm({
    schema,
    initial: { alt: photo.alt ?? '' },
    onSubmit: ({ alt }) => onDone(alt),
  });

  // A sheet is easily swiped away by accident, so that keeps what was typed too.
  const keepWhatFits = () =>
    onDone(
      description.parse(
        firstCharacters(getValues('alt'), limits.photoDescription),
      ),
    );

  return (
    <Sheet title="Describe this photo" onClose={keepWhatFits}>
      <MediaImage thumb media={photo} fit="contain" style={styles.photo} />
      <Field
        multiline
        control={control}
        name="alt"
        label="Description"
        hint="Read aloud to members who use a screen reader."
        limit={limits.photoDescription}
      />
      <PillButton label="Save description" onPress={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 5 / 2, borderRadius: radii.media },
});
