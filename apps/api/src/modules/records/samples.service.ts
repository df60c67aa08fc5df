import { randomUUID } from 'node:crypto';
import { emergencyCardId } from '@rare/core/contract/records/emergency';
import type { RecordWrite } from '@rare/core/contract/records/kinds';
import { medication, type Rhythm, type DoseRoute } from '@rare/core/contract/records/medications';
import { dayOf, MINUTE_MS, momentOf, shiftDay } from '@rare/core/rules/local-time';
import { firstSchedule, revisedSchedule, slotsFor } from '@rare/core/rules/medications/regimen';
import type { Plan, Regimen } from '@rare/core/rules/medications/regimen';
import {
  dosesBetween,
  logOf,
  unplannedDose,
  type DoseOutcome,
} from '@rare/core/rules/medications/schedule';
import { durationOf } from '@rare/core/rules/symptoms/episodes';
import { isoNow, type Context } from '../../context';
import type { SampleCast } from '../../module';
import { pushRecords } from './push.service';

const DAYS = 60;
const hospitalName = '예시 병원 (Sample Hospital)';

interface SampleMedicine {
  name: string;
  doseText: string;
  times: string[];
  rhythm?: Rhythm;
  /** The dose from 12 days ago on. */
  changedTo?: string;
  stock?: number;
  route?: DoseRoute;
  instructions?: string;
}

/** Writes one person's history. Its irregularities come from arithmetic, so every demo is alike. */
function historyOf(now: Date, personId: string | null) {
  const writes: RecordWrite[] = [];
  const day = (offset: number): string => shiftDay(dayOf(now), offset);

  function medicine(sample: SampleMedicine): Regimen {
    const { doseText, times, rhythm, changedTo, stock, ...own } = sample;
    const id = randomUUID();
    const startDate = day(-DAYS);
    const body = medication.parse({ ...own, personId, hospitalName, enteredOn: startDate });
    const plan: Plan = {
      state: 'active',
      doseText,
      unitsPerDose: 1,
      rhythm: rhythm ?? { type: 'daily' },
      slots: slotsFor(times),
      steps: [],
      startDate,
      endDate: null,
    };
    const first = firstSchedule(id, plan, momentOf(startDate));
    const regimen: Regimen = { medication: { ...body, id }, schedules: [first], logs: [] };
    writes.push({ kind: 'medication', id, body });
    writes.push({ kind: 'schedule', id: randomUUID(), body: first });
    if (changedTo) {
      const version = revisedSchedule(regimen, { doseText: changedTo }, momentOf(day(-12)));
      regimen.schedules.push(version);
      writes.push({ kind: 'scheduleChange', id: randomUUID(), body: version });
    }

    const due = dosesBetween([regimen], startDate, day(0), now);
    for (const [place, dose] of due.filter(({ state }) => state === 'missed').entries()) {
      if (place % 19 === 18) continue;
      const at = new Date(dose.dueAt.getTime() + ((place * 7) % 25) * MINUTE_MS);
      const state: DoseOutcome['state'] = place % 43 === 20 ? 'skipped' : 'taken';
      const infused = { lot: `SAMPLE-${101 + (place >> 1)}`, site: place % 2 ? '왼팔' : '오른팔' };
      const details = own.route === 'infusion' ? { doseText, units: null, ...infused } : undefined;
      writes.push({ kind: 'dose', id: dose.id, body: logOf(dose, { state, at, details }) });
    }
    if (stock) {
      const count = { medicationId: id, at: momentOf(day(-20)).toISOString(), units: stock };
      writes.push({ kind: 'refill', id: randomUUID(), body: count });
    }
    return regimen;
  }

  function visit(offset: number, department: string, questions: string[], notes?: string): void {
    const done = offset < 0;
    const body = {
      personId,
      hospitalName,
      department,
      at: momentOf(day(offset), '10:00').toISOString(),
      leadTimes: ['1d' as const, '1h' as const],
      done,
      questions: questions.map((text) => ({ text, asked: done })),
      notes,
    };
    writes.push({ kind: 'visit', id: randomUUID(), body });
  }

  /** Comes and goes in waves of `period` days, and has eased in the last 12. */
  function symptom(name: string, period: number, peak: number, sites?: string[]): void {
    const symptomId = randomUUID();
    writes.push({ kind: 'symptom', id: symptomId, body: { personId, name } });
    for (let ago = 1; ago <= DAYS; ago++) {
      const wave = Math.sin((2 * Math.PI * ago) / period) + 0.4;
      const severity = Math.round((wave / 1.4) * (ago > 12 ? peak : peak / 2));
      for (const [place, time] of ['20:30', '14:10', '18:45'].entries()) {
        if (severity <= place * 3) break;
        const occurredAt = momentOf(day(-ago), time).toISOString();
        const entry = { personId, symptomId, symptomName: name, severity: severity - place };
        const body = {
          ...entry,
          occurredAt,
          durationMin: 10 * severity,
          sites: sites?.slice(ago % 2),
          note: null,
        };
        writes.push({ kind: 'symptomEntry', id: randomUUID(), body });
      }
    }
  }

  /** Timed episodes every few days. Those of five minutes or more were treated. */
  function episodes(name: string, rescue: Regimen): void {
    const symptomId = randomUUID();
    writes.push({ kind: 'symptom', id: symptomId, body: { personId, name, timed: true } });
    for (let ago = 2; ago <= DAYS; ago += 3 + (ago % 4)) {
      const entryId = randomUUID();
      const seconds = 20 + ((ago * 47) % 380);
      const began = momentOf(day(-ago), ago % 2 ? '05:40' : '21:15');
      const body = {
        personId,
        symptomId,
        symptomName: name,
        severity: 3 + Math.floor(seconds / 70),
        occurredAt: began.toISOString(),
        ...durationOf(seconds),
        count: seconds < 90 ? 3 : null,
      };
      writes.push({ kind: 'symptomEntry', id: entryId, body });
      if (seconds < 300) continue;
      const at = new Date(began.getTime() + 5 * MINUTE_MS);
      const dose = unplannedDose(rescue, entryId.slice(0, 8), at);
      writes.push({
        kind: 'dose',
        id: dose.id,
        body: logOf(dose, { state: 'taken', at, entryId }),
      });
    }
  }

  /** A value every `gap` days, the last of them a few days ago. */
  function measured(
    name: string,
    unit: string,
    gap: number,
    values: string[],
    referenceRange?: string,
  ): void {
    for (const [place, value] of values.entries()) {
      const at = momentOf(day(-3 - gap * (values.length - 1 - place)), '09:20').toISOString();
      const body = { personId, name, value, unit, at, referenceRange };
      writes.push({ kind: 'measurement', id: randomUUID(), body });
    }
  }

  function renewal(name: string, offset: number): void {
    writes.push({
      kind: 'renewal',
      id: randomUUID(),
      body: { personId, name, endDate: day(offset) },
    });
  }

  return { writes, day, medicine, visit, measured, renewal, episodes, symptom };
}

function memberRecords(now: Date): RecordWrite[] {
  const { writes, day, medicine, visit, symptom, measured, renewal } = historyOf(now, null);
  measured(
    'lyso-Gb3',
    'ng/mL',
    91,
    ['48.2', '51.0', '47.5', '53.1', '50.4', '52.8', '31.6'],
    '<1.8',
  );
  measured('eGFR', 'mL/min/1.73m²', 91, ['88', '86', '87', '83', '81', '82', '81'], '≥60');
  measured('혈압', 'mmHg', 7, ['138/88', '134/86', '135/84', '128/82', '126/80', '124/79']);
  measured('체중', 'kg', 30, ['69.4', '69.8', '70.3', '70.1']);
  renewal('산정특례 (예시)', 75);
  const times = ['13:00', '20:00'];
  medicine({
    name: '카르바마제핀 (예시)',
    doseText: '100 mg',
    changedTo: '200 mg',
    times,
    instructions: '식후 30분',
    stock: 58,
  });
  medicine({ name: '라미프릴 (예시)', doseText: '5 mg', times: ['08:00'], stock: 90 });
  medicine({
    name: '아갈시다제 베타 (예시)',
    doseText: '70 mg',
    times: ['10:00'],
    route: 'infusion',
    rhythm: { type: 'interval', every: 2, unit: 'week', anchor: day(-50), lateMovesNext: true },
  });
  visit(-41, '심장내과', [], '예시: 심전도 검사를 받았어요.');
  visit(-13, '신경과', ['예시: 저녁 통증이 심해요'], '예시: 용량을 바꾸고 지켜보기로 했어요.');
  visit(1, '신장내과', ['예시: 지난 검사 결과는 어떤가요?', '예시: 여행 중 주사 일정은요?']);
  symptom('손발 통증', 9, 8, ['손', '발']);
  symptom('피로', 13, 5);
  symptom('어지럼', 23, 3);
  const card = {
    diagnosis: '파브리병 (예시)',
    allergies: '예시: 페니실린',
    cautions: '예시: 더운 곳에 오래 있으면 통증이 심해져요.',
    contactName: '어머니 (예시)',
    contactPhone: '010-0000-0000',
  };
  writes.push({ kind: 'emergencyCard', id: emergencyCardId(null), body: card });
  return writes;
}

function caregiverRecords(now: Date): RecordWrite[] {
  const elderId = randomUUID();
  const youngerId = randomUUID();
  const elder = historyOf(now, elderId);
  const younger = historyOf(now, youngerId);
  elder.medicine({ name: '리스디플람 (예시)', doseText: '5 mg', times: ['08:30'], stock: 36 });
  elder.visit(5, '소아신경과', ['예시: 보조기를 바꿀 때가 됐나요?']);
  elder.measured('체중', 'kg', 45, ['17.2', '17.6', '18.1', '18.4', '19.0']);
  elder.renewal('산정특례 (예시)', 400);
  elder.symptom('기침', 17, 6);
  younger.medicine({ name: '비타민 D (예시)', doseText: '1 mL', times: ['08:30', '19:00'] });
  const rescue = younger.medicine({
    name: '미다졸람 (예시)',
    doseText: '5 mg',
    times: [],
    rhythm: { type: 'asNeeded' },
    route: 'other',
  });
  younger.episodes('발작', rescue);
  younger.measured('체중', 'kg', 40, ['12.1', '12.4', '12.9']);
  younger.measured('케톤', 'mmol/L', 6, ['<0.5', '1.8', '2.6', '3.1', '2.9']);
  younger.visit(19, '소아청소년과', []);
  younger.symptom('복통', 11, 4);
  return [
    { kind: 'person', id: elderId, body: { name: '첫째 (예시)' } },
    { kind: 'person', id: youngerId, body: { name: '둘째 (예시)' } },
    ...elder.writes,
    ...younger.writes,
  ];
}

export async function addSampleRecords(ctx: Context, cast: SampleCast): Promise<void> {
  const histories = [
    [cast.member.id, memberRecords(ctx.now())],
    [cast.caregiver.id, caregiverRecords(ctx.now())],
  ] as const;
  for (const [userId, writes] of histories) {
    const stamp = { updatedAt: isoNow(ctx), writeId: randomUUID() };
    const stamped = writes.map((write) => ({ ...write, ...stamp }));
    const { results } = await pushRecords(ctx, userId, stamped);
    const refused = results.find(({ fields }) => fields);
    if (refused) throw new Error(`A sample record is not valid: ${JSON.stringify(refused.fields)}`);
  }
}
