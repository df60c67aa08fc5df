import fc from 'fast-check';
import { expect, test } from 'vitest';
import { answersReleased, responsesCounted } from './survey-release';

const EVERYONE = { required: true, showIf: null };
const SOME = { required: false, showIf: null };

function released(question, answered: boolean[], responses: number, closed: boolean) {
  const counted = answered.slice(0, responsesCounted(responses, closed));
  return answersReleased(question, counted.filter(Boolean).length, closed);
}

test('an open survey counts whole blocks and holds one back', () => {
  const counted = [0, 4, 5, 9, 10, 14, 15].map((count) => responsesCounted(count, false));
  expect(counted).toEqual([0, 0, 0, 0, 5, 5, 10]);
  expect([4, 5, 12].map((count) => responsesCounted(count, true))).toEqual([0, 5, 12]);
});

test('any two views of a question cover the same people, or differ by at least 5', () => {
  const pattern = fc.array(fc.boolean(), { maxLength: 80, size: 'max' });
  const property = fc.property(pattern, fc.boolean(), (skips, everyone) => {
    const question = everyone ? EVERYONE : SOME;
    const answered = skips.map((one) => everyone || one);
    const whileOpen = answered.map((_, at) => released(question, answered, at + 1, false));
    const views = [0, ...whileOpen, released(question, answered, answered.length, true)];
    const steps = views.slice(1).map((count, at) => count - views[at]);
    expect(steps.filter((step) => step !== 0 && step < 5)).toEqual([]);
    const total = answered.filter(Boolean).length;
    expect(views.at(-1)).toBe(total < 5 ? 0 : total);
  });
  fc.assert(property, { seed: 35 });
});
