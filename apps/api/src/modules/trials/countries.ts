import { normalized } from '@rare/core/rules/text/text';
import english from 'i18n-iso-countries/langs/en.json';
import korean from 'i18n-iso-countries/langs/ko.json';

/** ClinicalTrials.gov's spellings that are not among ISO's. */
const REGISTRY_NAMES = {
  'Turkey (Türkiye)': 'TR',
  'Congo, The Democratic Republic of the': 'CD',
  'Iran, Islamic Republic of': 'IR',
  "Korea, Democratic People's Republic of": 'KP',
  'Macedonia, The Former Yugoslav Republic of': 'MK',
  'Palestinian Territory, occupied': 'PS',
  'Palestinian Territories': 'PS',
  'Libyan Arab Jamahiriya': 'LY',
  'Virgin Islands (U.S.)': 'VI',
  Swaziland: 'SZ',
  Macau: 'MO',
  Moldova: 'MD',
  Syria: 'SY',
  Laos: 'LA',
  Burma: 'MM',
  Brunei: 'BN',
};

const keyOf = (name: string): string =>
  normalized(name, 'NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
const namesOf = (names: string | string[]): string[] => [names].flat();

const CODE_BY_NAME = new Map([
  ...Object.entries(english.countries).flatMap(([code, names]) =>
    namesOf(names).map((name) => [keyOf(name), code] as const),
  ),
  ...Object.entries(REGISTRY_NAMES).map(([name, code]) => [keyOf(name), code] as const),
]);

/** Where ISO's first name is not the everyday one. */
const EVERYDAY_ENGLISH: Record<string, string> = {
  US: 'United States',
  CN: 'China',
  TW: 'Taiwan',
  RU: 'Russia',
  IR: 'Iran',
  TZ: 'Tanzania',
  MD: 'Moldova',
};

export const COUNTRIES = Object.entries(english.countries).map(([code, names]) => ({
  code,
  nameEn: EVERYDAY_ENGLISH[code] ?? namesOf(names)[0] ?? code,
  nameKo: namesOf(Reflect.get(korean.countries, code) ?? names)[0] ?? code,
}));

function countryCodeOf(name: string): string | null {
  return CODE_BY_NAME.get(keyOf(name)) ?? null;
}

/** Splits `facility, city, country`. A country's name may hold a comma, so two parts are tried first. */
export function splitLocation(line: string): { place: string; country: string | null } {
  const parts = line.split(',').map((part) => part.trim());
  for (const length of [2, 1]) {
    const country = countryCodeOf(parts.slice(-length).join());
    if (country) return { place: parts.slice(0, -length).join(', '), country };
  }
  return { place: parts.join(', '), country: null };
}
