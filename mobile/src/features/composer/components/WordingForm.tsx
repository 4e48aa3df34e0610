import isEqual from 'fast-deep-equal';
import { useController } from 'react-hook-form';
import {
  postSchema,
  wordingSchema,
  type PostKind,
  type PostWording,
} from '@porchlight/domain/posts';
import { ScrollBody } from '../../../components/ScrollBody';
import { Submit } from '../../../components/Submit';
import { useDraftForm } from '../../../store/useDraftForm';
import { canBePlanned } from '../../meetups/lib/meetupTime';
import { MeetupFields } from '../../places/components/MeetupFields';
import { WordingFields } from './WordingFields';

type WordingFormProps = {
  draftKey: string;
  kind: PostKind;
  initial: PostWording;
  label: string;
  onSubmit(wording: PostWording): void;
};

/** A post's words and, for a meetup, its place and time: for editing, and for planning. */
export function WordingForm({
  draftKey,
  kind,
  initial,
  label,
  onSubmit,
}: WordingFormProps) {
  const schema = wordingSchema(kind).extend({
    meetup: postSchema.shape.meetup.refine(
      meetup =>
        !meetup || isEqual(meetup, initial.meetup) || canBePlanned(meetup),
      'Choose a time within the coming year.',
    ),
  });
  const form = useDraftForm(draftKey, { schema, initial, onSubmit });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'meetup',
  });

  return (
    <ScrollBody>
      <WordingFields control={form.control} kind={kind} />
      {field.value?.cancelled === false && (
        <MeetupFields
          meetup={field.value}
          timeError={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
      <Submit form={form} label={label} />
    </ScrollBody>
  );
}
