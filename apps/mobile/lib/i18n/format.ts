import type { DiseaseName } from '@rare/core/contract/diseases';
import type { Language } from '@rare/core/contract/fields';
import { dayOf, daysApart, momentOf, timeOf } from '@rare/core/rules/local-time';
import { HOUR_MS, MINUTE_MS } from '@rare/core/rules/local-time';
import { format } from 'date-fns/format';
import { commonText } from '../../locales/common';
import { useLanguage } from './text';

/** A Date, an ISO moment, or a calendar day (`YYYY-MM-DD`). */
type When = Date | string;

export interface Formats {
  /** 6 Jan, with the year unless it is this one. */
  date(when: When): string;
  /** 6 Jan, whatever the year: for axes. */
  monthDay(when: When): string;
  /** 6 Jan 2027 */
  fullDate(when: When): string;
  /** 6 Jan – 4 Feb */
  span(from: When, to: When): string;
  /** 6 Jan 2027 – 4 Feb 2027 */
  fullSpan(from: When, to: When): string;
  /** Wednesday, 6 January */
  longDate(when: When): string;
  /** January 2027 */
  month(when: When): string;
  /** Jan 2027: for axes. */
  shortMonth(when: When): string;
  /** Wed */
  weekday(when: When): string;
  /** Today, Tomorrow, Yesterday, or the date. */
  day(when: When): string;
  /** 13:05 */
  time(when: When): string;
  /** Tomorrow, 10:00 */
  dayAndTime(when: When): string;
  /** 5 min ago, 2 h ago, then the date. */
  ago(when: When): string;
  number(value: number): string;
  /** A share from 0 to 1 as 94%, or a dash when there was nothing to count. */
  percent(share: number | null): string;
  disease(disease: DiseaseName): string;
}

const PATTERNS = {
  en: { short: 'd MMM', full: 'd MMM yyyy', long: 'EEEE, d MMMM', month: 'MMMM yyyy' },
  ko: { short: 'M월 d일', full: 'yyyy년 M월 d일', long: 'M월 d일', month: 'yyyy년 M월' },
};
const KOREAN_WEEKDAYS = '일월화수목금토';
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

function toDate(when: When): Date {
  return typeof when === 'string' && when.length === 10 ? momentOf(when) : new Date(when);
}

function createFormats(language: Language): Formats {
  const t = commonText.in(language);
  const korean = language === 'ko';
  const patterns = PATTERNS[language];
  const formats: Formats = {
    date(when) {
      const thisYear = toDate(when).getFullYear() === new Date().getFullYear();
      return format(toDate(when), thisYear ? patterns.short : patterns.full);
    },
    monthDay: (when) => format(toDate(when), patterns.short),
    fullDate: (when) => format(toDate(when), patterns.full),
    span: (from, to) => `${formats.date(from)} – ${formats.date(to)}`,
    fullSpan: (from, to) => `${formats.fullDate(from)} – ${formats.fullDate(to)}`,
    longDate: (when) =>
      format(toDate(when), patterns.long) + (korean ? ` ${formats.weekday(when)}요일` : ''),
    month: (when) => format(toDate(when), patterns.month),
    shortMonth: (when) => format(toDate(when), korean ? patterns.month : 'MMM yyyy'),
    weekday: (when) =>
      korean ? KOREAN_WEEKDAYS.charAt(toDate(when).getDay()) : format(toDate(when), 'EEE'),
    day(when) {
      const near = NEAR_DAYS[daysApart(dayOf(new Date()), dayOf(toDate(when))) + 1];
      return near ? t(near) : formats.date(when);
    },
    time: (when) => timeOf(toDate(when)),
    dayAndTime: (when) => `${formats.day(when)}${korean ? '' : ','} ${formats.time(when)}`,
    ago(when) {
      const elapsed = Date.now() - toDate(when).getTime();
      if (elapsed < MINUTE_MS) return t('justNow');
      if (elapsed < HOUR_MS) return t('minutesAgo', { count: Math.floor(elapsed / MINUTE_MS) });
      if (elapsed < 24 * HOUR_MS) return t('hoursAgo', { count: Math.floor(elapsed / HOUR_MS) });
      return formats.day(when);
    },
    number: (value) => value.toLocaleString('en-US'),
    percent: (share) => (share === null ? '–' : `${Math.round(share * 100)}%`),
    disease: ({ nameKo, nameEn }) => (korean ? nameKo || nameEn : nameEn || nameKo),
  };
  return formats;
}

export const FORMATS: Record<Language, Formats> = {
  en: createFormats('en'),
  ko: createFormats('ko'),
};

export function useFormats(): Formats {
  return FORMATS[useLanguage()];
}

/** Joins the parts of a caption that are there: `Daily · 08:00`. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
