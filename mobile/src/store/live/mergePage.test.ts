import fc from 'fast-check';
import { mergePage } from './mergePage';

const SEEDED = { seed: 20270107, numRuns: 300 };
const NOTHING = { entries: [], complete: false };

// Few different times, so that many entries tie and their ids decide.
const anyEntries = fc.uniqueArray(
  fc.record({ id: fc.nat(60).map(String), order: fc.nat(8) }),
  { selector: ({ id }) => id, maxLength: 30, size: 'max' },
);
const anyPageSize = fc.integer({ min: 1, max: 7 });

function sorted(entries, ascending) {
  const rising = [...entries].sort(
    (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1),
  );
  return ascending ? rising : rising.reverse();
}

function pagesOf(truth, size, ascending) {
  const count = Math.floor(truth.length / size) + 1;
  return Array.from({ length: count }, (_, page) => {
    const entries = truth.slice(page * size, (page + 1) * size);
    const after = truth[page * size - 1];
    return { entries, after, full: entries.length === size, ascending };
  });
}

test('paging builds the list in order, and completes it only with the last page', () => {
  fc.assert(
    fc.property(anyEntries, anyPageSize, fc.boolean(), (all, size, rising) => {
      const truth = sorted(all, rising);
      let listing = NOTHING;
      pagesOf(truth, size, rising).forEach((page, index) => {
        listing = mergePage(listing, page);
        expect(listing).toEqual({
          entries: truth.slice(0, (index + 1) * size),
          complete: !page.full,
        });
      });
    }),
    SEEDED,
  );
});

test('a page that is heard again changes nothing', () => {
  fc.assert(
    fc.property(anyEntries, anyPageSize, fc.boolean(), (all, size, rising) => {
      const listing = { entries: sorted(all, rising), complete: true };
      for (const page of pagesOf(listing.entries, size, rising)) {
        expect(mergePage(listing, page)).toEqual(listing);
      }
    }),
    SEEDED,
  );
});

test('pages in either order turn any stale list into the true one, with no id twice on the way', () => {
  fc.assert(
    fc.property(
      fc.tuple(anyEntries, anyEntries),
      anyPageSize,
      fc.boolean(),
      fc.boolean(),
      ([stale, all], size, rising, backwards) => {
        const truth = sorted(all, rising);
        const pages = pagesOf(truth, size, rising);
        let listing = { entries: sorted(stale, rising), complete: false };
        for (const page of backwards ? pages.reverse() : pages) {
          listing = mergePage(listing, page);
          const ids = listing.entries.map(({ id }) => id);
          expect(ids).toEqual([...new Set(ids)]);
        }
        expect(listing.entries).toEqual(truth);
      },
    ),
    SEEDED,
  );
});

test('an entry that a new one pushes off the first page stays in the list', () => {
  const [old, middle, fresh] = [1, 2, 3].map(order => ({
    id: `e${order}`,
    order,
  }));

  expect(
    mergePage(
      { entries: [middle, old], complete: true },
      { entries: [fresh, middle], full: true },
    ),
  ).toEqual({ entries: [fresh, middle, old], complete: true });
});
