import fc from 'fast-check';
import { rootOfThreadOrder, threadOrder } from './comments';

// Small times tie, and large ones have more digits.
const time = fc.oneof(
  fc.nat(12),
  fc.maxSafeNat().map(ms => ms % 4e12),
);

test('a thread sorts oldest first, with replies in order under their comment', () => {
  const families = fc.array(fc.tuple(time, fc.uniqueArray(time)), {
    maxLength: 9,
  });
  fc.assert(
    fc.property(families, drawn => {
      const inReadingOrder = drawn
        .map(([createdAt, replies], index) => ({
          id: `ana_c${index}_ben_p`,
          createdAt,
          replies,
        }))
        .sort((a, b) => a.createdAt - b.createdAt)
        .flatMap(root => [
          threadOrder(root, null),
          ...[...root.replies]
            .sort((a, b) => a - b)
            .map(createdAt => threadOrder({ id: 'reply', createdAt }, root)),
        ]);

      expect([...inReadingOrder].sort()).toEqual(inReadingOrder);
    }),
    { seed: 20270107 },
  );
});

test('a comment and its reply both name the comment, with the server’s fractional times', () => {
  const root = { id: 'ana_c_ben_p', createdAt: 1799323200000.123 };
  const reply = { id: 'cat_c_ben_p', createdAt: 1799323260000.5 };

  expect(rootOfThreadOrder(threadOrder(root, null))).toBe(root.id);
  expect(rootOfThreadOrder(threadOrder(reply, root))).toBe(root.id);
});
