// The measurements that the app offers by name. A member may type any other.
import type { Language } from '../../contract/fields';
import { groupBy } from '../groups';
import { nameKey } from '../text/text';

export interface OfferedMeasurement extends Record<Language, string> {
  /** Other names that mean exactly this. */
  aliases?: string[];
  /** The one that is filled in comes first. */
  units: string[];
  /** Its unit differs from one laboratory to the next, so the member must choose it. */
  unitVaries?: boolean;
}

export const OFFERED_MEASUREMENTS = {
  weight: { en: 'Weight', ko: '체중', aliases: ['몸무게', 'Body weight'], units: ['kg', 'lb'] },
  temperature: { en: 'Temperature', ko: '체온', units: ['°C', '°F'] },
  bloodPressure: { en: 'Blood pressure', ko: '혈압', aliases: ['BP'], units: ['mmHg'] },
  height: { en: 'Height', ko: '키', aliases: ['신장'], units: ['cm'] },
  oxygen: { en: 'Oxygen saturation', ko: '산소포화도', aliases: ['SpO2'], units: ['%'] },
  ketones: { en: 'Ketones', ko: '케톤', units: ['mmol/L', 'mg/dL'], unitVaries: true },
  egfr: { en: 'eGFR', ko: 'eGFR', aliases: ['사구체여과율'], units: ['mL/min/1.73m²'] },
  lysoGb3: { en: 'lyso-Gb3', ko: 'lyso-Gb3', units: ['ng/mL', 'nmol/L'], unitVaries: true },
  // Two medicines' levels are two measurements, so each is offered under its own name.
  valproate: {
    en: 'Valproate level',
    ko: '발프로산 혈중 농도',
    units: ['µg/mL', 'µmol/L'],
    unitVaries: true,
  },
  factorViii: {
    en: 'Factor VIII activity',
    ko: '제8인자 활성도',
    units: ['%', 'IU/dL'],
    unitVaries: true,
  },
  factorIx: {
    en: 'Factor IX activity',
    ko: '제9인자 활성도',
    units: ['%', 'IU/dL'],
    unitVaries: true,
  },
  pulse: { en: 'Pulse', ko: '맥박', units: ['bpm'] },
  head: { en: 'Head circumference', ko: '머리둘레', units: ['cm'] },
  grip: { en: 'Grip strength', ko: '악력', units: ['kg'] },
  walk: { en: '6-minute walk', ko: '6분 보행 거리', units: ['m'] },
  acuityLeft: { en: 'Visual acuity, left', ko: '왼쪽 시력', units: [] },
  acuityRight: { en: 'Visual acuity, right', ko: '오른쪽 시력', units: [] },
  fvc: { en: 'FVC', ko: '노력성 폐활량', units: ['%', 'L'], unitVaries: true },
  fev1: { en: 'FEV1', ko: 'FEV1', units: ['%', 'L'], unitVaries: true },
  ejection: { en: 'Ejection fraction', ko: '심장 박출률', units: ['%'] },
  aorticRoot: {
    en: 'Aortic root diameter',
    ko: '대동맥 근부 지름',
    units: ['mm', 'cm'],
    unitVaries: true,
  },
  qtc: { en: 'QTc', ko: 'QTc', units: ['ms'] },
  ntProBnp: { en: 'NT-proBNP', ko: 'NT-proBNP', units: ['pg/mL', 'pmol/L'], unitVaries: true },
  haemoglobin: { en: 'Haemoglobin', ko: '혈색소', units: ['g/dL', 'g/L'], unitVaries: true },
  platelets: { en: 'Platelets', ko: '혈소판', units: ['×10³/µL', '/µL'], unitVaries: true },
  neutrophils: { en: 'Neutrophils', ko: '호중구', units: ['/µL', '×10³/µL'], unitVaries: true },
  ferritin: { en: 'Ferritin', ko: '페리틴', units: ['ng/mL', 'pmol/L'], unitVaries: true },
  inr: { en: 'INR', ko: 'INR', units: [] },
  ldh: { en: 'LDH', ko: 'LDH', units: ['U/L'] },
  ck: { en: 'CK', ko: 'CK', units: ['U/L'] },
  alt: { en: 'ALT', ko: 'ALT', units: ['U/L'] },
  alp: { en: 'ALP', ko: 'ALP', units: ['U/L'] },
  bilirubin: {
    en: 'Total bilirubin',
    ko: '총 빌리루빈',
    units: ['mg/dL', 'µmol/L'],
    unitVaries: true,
  },
  crp: { en: 'CRP', ko: 'CRP', units: ['mg/dL', 'mg/L'], unitVaries: true },
  esr: { en: 'ESR', ko: 'ESR', units: ['mm/h'] },
  glucose: { en: 'Blood glucose', ko: '혈당', units: ['mg/dL', 'mmol/L'], unitVaries: true },
  calcium: { en: 'Blood calcium', ko: '혈중 칼슘', units: ['mg/dL', 'mmol/L'], unitVaries: true },
  phosphate: { en: 'Blood phosphate', ko: '혈중 인', units: ['mg/dL', 'mmol/L'], unitVaries: true },
  lactate: { en: 'Lactate', ko: '젖산', units: ['mmol/L', 'mg/dL'], unitVaries: true },
  ammonia: { en: 'Ammonia', ko: '암모니아', units: ['µmol/L', 'µg/dL'], unitVaries: true },
  phenylalanine: {
    en: 'Phenylalanine',
    ko: '페닐알라닌',
    units: ['mg/dL', 'µmol/L'],
    unitVaries: true,
  },
  urineCopper: {
    en: '24-hour urine copper',
    ko: '24시간 소변 구리',
    units: ['µg/day', 'µmol/day'],
    unitVaries: true,
  },
  tsh: { en: 'TSH', ko: 'TSH', units: ['µIU/mL'] },
  igf1: { en: 'IGF-1', ko: 'IGF-1', units: ['ng/mL', 'nmol/L'], unitVaries: true },
} satisfies Record<string, OfferedMeasurement>;

export const spellingKey = (name: string): string => nameKey(name).replace(/[-‐–]/g, '');

const BY_NAME = new Map(
  Object.values<OfferedMeasurement>(OFFERED_MEASUREMENTS).flatMap((offered) =>
    [offered.en, offered.ko, ...(offered.aliases ?? [])].map((name) => [
      spellingKey(name),
      offered,
    ]),
  ),
);

export const offeredAs = (name: string): OfferedMeasurement | undefined =>
  BY_NAME.get(spellingKey(name));

/** Equal for names of one measurement: Weight, weight, 체중 and 몸무게. */
export const measurementKey = (name: string): string => spellingKey(offeredAs(name)?.en ?? name);

/** An offered measurement's name in that language. Any other is shown as typed. */
export const measurementName = (name: string, language: Language): string =>
  offeredAs(name)?.[language] ?? name;

/** Equal for two spellings of one unit, such as ℃ and °C. No unit is ever converted. */
export const unitKey = (unit: string | null): string => nameKey(unit ?? '');

const EVERYDAY = ['weight', 'temperature', 'bloodPressure', 'height', 'oxygen'] as const;

/**
 * A person's own names, their diseases' starters and the everyday ones, each once. Typing narrows
 * them, and finds every other offered name too.
 */
export function namesToOffer(
  { own, starters, typed }: { own: string[]; starters: string[]; typed: string },
  language: Language,
): string[] {
  const wanted = spellingKey(typed);
  const others = wanted
    ? Object.values(OFFERED_MEASUREMENTS)
    : EVERYDAY.map((key) => OFFERED_MEASUREMENTS[key]);
  const names = [...own, ...starters, ...others.map(({ en }) => en)];
  return [...groupBy(names, measurementKey).values()]
    .map(([name]) => measurementName(name, language))
    .filter((name) => spellingKey(name).includes(wanted));
}
