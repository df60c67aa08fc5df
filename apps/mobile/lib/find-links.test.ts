import { findLinks } from './find-links';

test.each([
  ['https://example.org/wiki/파브리병', ['https://example.org/wiki/파브리병']],
  ['See https://example.org/wiki/Fabry_(disease).', ['https://example.org/wiki/Fabry_(disease)']],
  ['https://example.org/Fabry_(disease)를 보세요', ['https://example.org/Fabry_(disease)']],
  ['https://example.org/?q=파브리 검색', ['https://example.org/?q=파브리']],
  ['https://example.org/guide를 보세요', ['https://example.org/guide']],
  ['주소는https://example.org입니다', ['https://example.org']],
  ['https://example.org/posts/12에서 봤어요', ['https://example.org/posts/12']],
  ['https://example.org/wiki/제1형_당뇨병', ['https://example.org/wiki/제1형_당뇨병']],
  ['https://www.희귀질환.한국/안내', ['https://www.희귀질환.한국/안내']],
  [
    '(https://example.org/a?b=1), “HTTP://example.org/b”',
    ['https://example.org/a?b=1', 'HTTP://example.org/b'],
  ],
  ['안내(https://example.org/a)를 보세요', ['https://example.org/a']],
  ['https://example.org/a\u202egpj.exe', ['https://example.org/a']],
  ['javascript:alert(1) ftp://example.org //example.org a@example.org notes.md', []],
])('the links in %s', (text, links) => {
  const parts = findLinks(text);
  expect(parts.filter(({ isLink }) => isLink).map((part) => part.text)).toEqual(links);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
