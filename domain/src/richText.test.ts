import fc from 'fast-check';
import { mentionedHandles, splitRichText } from './richText';

const linksIn = text =>
  splitRichText(text).filter(({ kind }) => kind === 'link');

test.each([
  ['example.com’s menu', 'example.com', 'https://example.com'],
  ["example.com's menu", 'example.com', 'https://example.com'],
  [
    '“example.com/menu”—so good',
    'example.com/menu',
    'https://example.com/menu',
  ],
  [
    '(see http://example.com/?a=1).',
    'http://example.com/?a=1',
    'http://example.com/?a=1',
  ],
  ['🏳️‍🌈 İstanbul: example.com…', 'example.com', 'https://example.com'],
  ['write to ana@example.com', 'ana@example.com', 'mailto:ana@example.com'],
])('in %s the link is %s', (written, text, href) => {
  expect(linksIn(written)).toEqual([{ kind: 'link', text, href }]);
});

test.each([
  'file:///etc/hosts',
  'ftp://example.com',
  'data:text/html,hi',
  'at 7.30, e.g. here',
])('%s is no link', text => {
  expect(linksIn(text)).toEqual([]);
});

test.each([
  ['@Ana, (@ben_2) and @ANA’s dog', ['ana', 'ben_2']],
  ['你好@ana你好', ['ana']],
  ['ana@example.com', []],
  ['example.com/@ana', []],
  ['@ana@example', []],
  ['@al', []],
  [`@${'a'.repeat(21)}`, []],
  ['@josé and @jose\u0301', []],
  ['café@home', []],
])('%s mentions %j', (text, handles) => {
  expect(mentionedHandles(text)).toEqual(handles);
});

test('only the first ten mentioned members are told', () => {
  const handles = Array.from({ length: 30 }, (_, index) => `member${index}`);
  expect(mentionedHandles(`@${handles.join(' @')}`)).toEqual(
    handles.slice(0, 10),
  );
});

test('the parts always add up to what was written', () => {
  const unit = fc.constantFrom(
    ...['@ana', 'example.com', 'https://', '🏳️‍🌈', '\r\n'],
    ...'@/’— \n.()İم',
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 20, size: 'max' }), written => {
      expect(
        splitRichText(written)
          .map(({ text }) => text)
          .join(''),
      ).toBe(written);
    }),
    { seed: 20270107, numRuns: 1000 },
  );
});
