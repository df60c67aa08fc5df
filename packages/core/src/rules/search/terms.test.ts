import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findPersonalNumber } from '../text/personal-numbers';
import { indexTerms, queryTerms } from './terms';
import { isCommon, wordsOf } from './words';

function finds(query, text) {
  const { terms, words } = indexTerms(text);
  const has = (wanted) =>
    wanted.terms.some((term) => terms.includes(term)) ||
    words.some((word) => wanted.start && word.startsWith(wanted.start));
  return queryTerms(query).length > 0 && queryTerms(query).every(has);
}

test.each([
  ['두통', '편두통이 심해요'],
  ['병원에서는', '병원을 옮겼어요'],
  ['어린이', '어린이집 상담'],
  ['약을', '약이 바뀌었어요'],
  ['약이', '약을 바꿨어요'],
  ['손도', '손이 저려요'],
  ['손에는', '손 저림'],
  ['피로는', '만성피로'],
  ['식도', '역류성식도염'],
  ['MRI를', 'MRI 결과'],
  ['pain feet', 'painful feet'],
  ['painful', 'pains'],
  ['infu gene', 'gene infusion'],
  ['신청하고', '신청했어요'],
  ['파브리병', '파브리병은 유전되나요'],
  ['산정특례', '산정 특례 등록'],
  ['mri', 'MRI를 찍었어요'],
  ['therapies', 'Gene therapy'],
  ['swim', 'I went swimming'],
  ['illnesses', 'a long illness'],
  ['sjogren', 'Sjögren’s'],
])('%s finds %s', (query, text) => expect(finds(query, text)).toBe(true));

test.each([
  ['두통', '복통'],
  ['신장', '장신구'],
  ['약이', '약국'],
  ['나이', '나는'],
  ['식도', '식사'],
  ['안과', '안 아파요'],
  ['als', 'et al'],
])('%s does not find %s', (query, text) => expect(finds(query, text)).toBe(false));

test('a text has every term that it would be searched by', () => {
  const text = fc.string({ unit: fc.constantFrom(...'두통이을에서는약 abdeginsy1.') });
  const holds = (value) => wordsOf(value).every(isCommon) || finds(value, value);
  fc.assert(fc.property(text, holds), { seed: 7, numRuns: 2000 });
});

test.each([
  ['010-0000-0000으로 연락', 'phone'],
  ['０１０ ００００ ００００', 'phone'],
  ['02)000-0000', 'phone'],
  ['+82 10 0000 0000', 'phone'],
  ['07700 900123', 'phone'],
  ['900101-1000000', 'resident'],
  ['0502034000000', 'resident'],
  ['2027-01-06 08:00, 200 mg, 1,250,000원, NCT01234567', undefined],
])('%s holds a personal number: %s', (text, kind) => expect(findPersonalNumber(text)).toBe(kind));
