import type { Control, FieldPathByValue } from 'react-hook-form';
import { limits } from '@porchlight/domain/limits';
import { hasTitle, type PostKind } from '@porchlight/domain/posts';
import { Field } from '../../../components/Field';

const prompts: Record<
  PostKind,
  { text: string; title?: string; placeholder?: string }
> = {
  text: { text: 'Text', placeholder: 'What’s happening on your street?' },
  photo: { text: 'Text' },
  video: { text: 'Text' },
  discussion: { text: 'Text', placeholder: 'Set the scene (optional)' },
  voice_take: { text: 'Caption (optional)' },
  voice_bulletin: {
    title: 'Headline',
    text: 'Summary (optional)',
    placeholder: 'For those who can’t listen',
  },
  meetup: { text: 'Details (optional)' },
};

type Wording = { title: string; text: string };
type WordingFieldsProps<Values extends Wording> = {
  control: Control<Values>;
  kind: PostKind;
};

export function WordingFields<Values extends Wording>({
  control,
  kind,
}: WordingFieldsProps<Values>) {
  const { title = 'Title', text, placeholder } = prompts[kind];
  const named = (name: keyof Wording) => ({
    control,
    name: name as FieldPathByValue<Values, string>,
  });
  return (
    <>
      {hasTitle(kind) && (
        <Field {...named('title')} label={title} limit={limits.postTitle} />
      )}
      <Field
        {...named('text')}
        label={text}
        placeholder={placeholder}
        multiline
        limit={limits.postText}
      />
    </>
  );
}
