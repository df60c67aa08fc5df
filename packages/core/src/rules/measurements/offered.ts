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

/** A person's own names, then the offered ones, each once. */
export function namesToOffer(own: string[], language: Language): string[] {
  const offered = Object.values(OFFERED_MEASUREMENTS).map((one) => one[language]);
  return [...groupBy([...own, ...offered], measurementKey).values()].map(([name]) => name);
}
