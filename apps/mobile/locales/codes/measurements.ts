import { defineCodes } from '../../lib/i18n/text';

defineCodes({
  'issue.not_a_value': {
    en: 'Enter a value such as 62.5, <0.5, 120/80 or 2+, without its unit',
    ko: '62.5, <0.5, 120/80, 2+처럼 단위 없이 값만 적어 주세요',
  },
  'issue.not_a_range': {
    en: 'Enter a range such as 3.5-5.0, <1.8 or >60, the lower number first',
    ko: '3.5-5.0, <1.8, >60처럼 작은 수부터 적어 주세요',
  },
});
