import type { Routes } from './routes';

type Destination = {
  [Name in keyof Routes]: { name: Name; params: Routes[Name] };
}[keyof Routes];

/** Every kind of link, and where it takes a member. An invite is for those who are not in yet. */
const destinations = {
  invite: () => null,
  post: postId => ({ name: 'Post', params: { postId } }),
  meetup: postId => ({ name: 'Post', params: { postId } }),
  profile: memberId => ({ name: 'Profile', params: { memberId } }),
  room: roomId => ({ name: 'Room', params: { roomId } }),
} satisfies Record<string, (id: string) => Destination | null>;

export type Link = { kind: keyof typeof destinations; id: string };

export const linkTo = ({ kind, id }: Link) => `porchlight://${kind}/${id}`;

export function parseLink(url: string): Link | null {
  const [, typed = '', id] =
    /^porchlight:\/\/(\w+)\/([a-z0-9]\w{0,149})\/?(?:[?#].*)?$/i.exec(
      url.trim(),
    ) ?? [];
  const kind = typed.toLowerCase();
  return id && Object.hasOwn(destinations, kind)
    ? { kind: kind as Link['kind'], id }
    : null;
}

export const destinationOf = ({ kind, id }: Link) => destinations[kind](id);
