import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { at, changed, logged, regimenOf } from '../../testing/regimens';
import { openDoses } from './schedule';
import { unusualGaps } from './zone-change';

const TO_HONOLULU = -19 * 60;
const twice = () => regimenOf('2027-05-01', { times: ['08:00', '20:00'] });
const land = (when) => {
  vi.stubEnv('TZ', 'Pacific/Honolulu');
  return at(when);
};

beforeEach(() => vi.stubEnv('TZ', 'Asia/Seoul'));
afterEach(() => vi.unstubAllEnvs());

it.each(['2027-05-10 15:00', '2027-05-11 07:00'])(
  'warns of a long gap on landing at %s',
  (when) => {
    const regimens = [logged(twice(), '2027-05-10 20:00'), regimenOf('2027-05-01')].map((one) =>
      logged(one, '2027-05-11 08:00'),
    );
    expect(unusualGaps(regimens, TO_HONOLULU, land(when))).toMatchObject([
      { next: { date: '2027-05-11', time: '20:00' }, gapMinutes: 31 * 60, usualMinutes: 12 * 60 },
      { next: { date: '2027-05-12', time: '08:00' }, gapMinutes: 43 * 60, usualMinutes: 24 * 60 },
    ]);
  },
);

it('brings back neither a stopped medicine nor an old amount when the clock goes back', () => {
  const stopped = changed(twice(), '2027-05-11 09:00', { state: 'stopped' });
  const halved = changed(twice(), '2027-05-11 09:00', { doseText: '2.5 mg' });
  const now = land('2027-05-10 19:30');
  expect([...openDoses(stopped, now)]).toEqual([]);
  const [next] = openDoses(halved, now);
  expect(next).toMatchObject({ date: '2027-05-10', time: '20:00', doseText: '2.5 mg' });
});
