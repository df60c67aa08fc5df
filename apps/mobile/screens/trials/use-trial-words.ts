import type { TrialPhase, TrialStatus, TrialSummary } from '@rare/core/contract/trials';
import { useMemo } from 'react';
import { dotted } from '../../lib/i18n/format';
import { useLanguage, useText } from '../../lib/i18n/text';
import { useCountryList } from '../../lib/queries/trials';
import { trialStatusText } from '../../locales/trial-status';
import { trialsText } from '../../locales/trials';
import type { Option } from '../common/forms/Chips';

export const HOME_COUNTRY = 'KR';

interface TrialWords {
  status(status: TrialStatus): string;
  phase(phase: TrialPhase): string;
  country(code: string): string;
  /** Korea first, then by name. */
  countries: (Option<string> & { hasTrials: boolean })[];
  /** Phase 3 · 12 countries */
  caption(trial: TrialSummary): string;
}

export function useTrialWords(): TrialWords {
  const t = useText(trialsText);
  const status = useText(trialStatusText);
  const language = useLanguage();
  const list = useCountryList().data?.items;
  return useMemo(() => {
    const countries = (list ?? [])
      .map(({ code, nameKo, nameEn, hasTrials }) => ({
        value: code,
        label: language === 'ko' ? nameKo : nameEn,
        hasTrials,
      }))
      .sort(
        (a, b) =>
          Number(b.value === HOME_COUNTRY) - Number(a.value === HOME_COUNTRY) ||
          (a.label < b.label ? -1 : 1),
      );
    const country = (code: string): string =>
      countries.find(({ value }) => value === code)?.label ?? code;
    const phase = (value: TrialPhase): string =>
      value === 'n/a'
        ? t('noPhase')
        : value === 'early_1'
          ? t('earlyPhase')
          : t('phaseNumber', { phase: value });
    const places = (codes: string[]): string =>
      codes.length > 2 ? t('countryCount', { count: codes.length }) : codes.map(country).join(', ');
    return {
      status,
      phase,
      country,
      countries,
      caption: (trial) =>
        dotted(
          trial.phase !== 'n/a' && trial.phase && phase(trial.phase),
          places(trial.countries),
          trial.sponsor,
        ),
    };
  }, [list, language, status, t]);
}
