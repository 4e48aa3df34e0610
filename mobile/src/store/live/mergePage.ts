import type { Cursor } from '../../api/sources';

export type Entry = Required<Cursor> & {
  /** The rows that it shows, the one that it stands for first. */
  paths: string[];
};

export type Listing = { entries: Entry[]; complete: boolean };

export type Page = {
  entries: Entry[];
  /** Absent for the first page. */
  after?: Entry;
  /** A page that is not full reaches the end of the list. */
  full: boolean;
  ascending?: boolean;
};

/** A page is the truth for the stretch that it covers. What lies outside stays. */
export function mergePage(listing: Listing, page: Page): Listing {
  const { after, entries } = page;
  const follows = (a: Entry, b: Entry) => {
    const [low, high] = page.ascending ? [b, a] : [a, b];
    return low.order === high.order ? low.id < high.id : low.order < high.order;
  };
  const end = page.full ? entries.at(-1) : undefined;
  const ids = new Set(entries.map(({ id }) => id));
  const others = listing.entries.filter(({ id }) => !ids.has(id));

  return {
    entries: [
      ...(after ? others.filter(entry => !follows(entry, after)) : []),
      ...entries,
      ...(end ? others.filter(entry => follows(entry, end)) : []),
    ],
    complete:
      !end ||
      (listing.complete && listing.entries.some(entry => !follows(end, entry))),
  };
}

/** True if all that is new lies at the top of the list, so that nothing new can lie past the page. */
export function joinsUp(listing: Listing, { entries, after }: Page) {
  const orders = new Map(listing.entries.map(({ id, order }) => [id, order]));
  const known = entries.map(({ id, order }) => orders.get(id) === order);
  return (
    known.includes(true) &&
    !known.includes(false, after ? 0 : known.indexOf(true))
  );
}
