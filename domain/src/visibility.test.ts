import { DAY } from './limits';
import { storySchema } from './stories';
import { whyHidden } from './visibility';

const comment = { id: 'ana_c_ben_p', status: 'visible', authorActive: true };

test.each([
  [{}, [], null],
  [{}, ['cat'], null],
  [{}, ['ana'], 'blocked'],
  [{}, ['ben'], 'blocked'],
  [{ status: 'removed' }, [], 'removed'],
  [{ status: 'hidden' }, [], 'under_review'],
  [{ authorActive: false }, [], 'suspended'],
  [{ status: 'removed', authorActive: false }, [], 'removed'],
  [{ status: 'removed' }, ['ana'], 'blocked'],
])(
  'Ana’s comment on Ben’s post, with %j and %j hidden: %s',
  (fields, hidden, reason) => {
    expect(whyHidden({ ...comment, ...fields }, { hidden, now: 0 })).toBe(
      reason,
    );
  },
);

test('what was deleted is gone', () => {
  expect(whyHidden(null, { hidden: [], now: 0 })).toBe('gone');
});

test('a story lasts exactly a day from its creation, whatever expiry it claims', () => {
  const story = storySchema.parse({
    ...comment,
    id: 'ana_s',
    authorId: 'ana',
    media: { type: 'image', url: 'dusk.jpg' },
    createdAt: 0,
    expiresAt: 2 * DAY,
  });

  expect(whyHidden(story, { hidden: [], now: DAY - 1 })).toBeNull();
  expect(whyHidden(story, { hidden: [], now: DAY })).toBe('expired');
});
