import { find } from 'linkifyjs';
import { limits } from './limits';

export type TextPart =
  | { kind: 'plain'; text: string }
  | { kind: 'link'; text: string; href: string }
  | { kind: 'mention'; text: string; handle: string };

const SAFE_LINK = /^(https?:\/\/|mailto:)/i;
const TYPOGRAPHY = /[‘’“”«»…–—]/g;
// Accented letters go on with the word, or "@josé" would mention @jos.
const IN_WORD = '[\\w@\\u00c0-\\u024f\\u0300-\\u036f\\u1e00-\\u1eff]';
const MENTION = new RegExp(
  `((?<!${IN_WORD})@\\w{${limits.handleMin},${limits.handleMax}}(?!${IN_WORD}))`,
);

function splitMentions(text: string): TextPart[] {
  return text
    .split(MENTION)
    .map<TextPart>((piece, index) =>
      index % 2 === 1
        ? { kind: 'mention', text: piece, handle: piece.slice(1).toLowerCase() }
        : { kind: 'plain', text: piece },
    )
    .filter(part => part.text !== '');
}

export function splitRichText(text: string): TextPart[] {
  // Phones type curly quotes and long dashes, which linkify would take as part of an address.
  const links = find(text.replace(TYPOGRAPHY, ' '), {
    defaultProtocol: 'https',
  }).filter(link => SAFE_LINK.test(link.href));

  const parts: TextPart[] = [];
  let position = 0;
  for (const link of links) {
    parts.push(...splitMentions(text.slice(position, link.start)), {
      kind: 'link',
      text: link.value,
      href: link.href,
    });
    position = link.end;
  }
  return [...parts, ...splitMentions(text.slice(position))];
}

export function mentionedHandles(text: string): string[] {
  const handles = splitRichText(text).flatMap(part =>
    part.kind === 'mention' ? [part.handle] : [],
  );
  return [...new Set(handles)].slice(0, limits.mentionsNotified);
}
