import { dayOf, daysApart } from '@rare/core/rules/local-time';
import type { ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { dotted } from '../../lib/i18n/format';
import { useLanguage, useText } from '../../lib/i18n/text';
import { useActivePersonId } from '../../lib/records/people';
import { useRenewals } from '../../lib/records/renewals';
import { renewalText } from '../../locales/renewals';
import { go } from '../../navigation/go';
import { Row } from '../common/basics/Row';
import { DAYS_COUNTED, wordEnd } from './wording';

/** The way to the renewals, which names one that ends soon or has just ended. */
export function RenewalsRow(): ReactElement {
  const t = useText(renewalText);
  const language = useLanguage();
  const today = dayOf(useNow());
  const near = useRenewals(useActivePersonId()).data?.filter(
    ({ endDate }) => Math.abs(daysApart(today, endDate)) <= DAYS_COUNTED,
  );
  const named = near?.find(({ endDate }) => endDate >= today) ?? near?.at(-1);
  return (
    <Row
      icon="calendar-check"
      title={t('title')}
      caption={named && dotted(named.name, wordEnd(named.endDate, today, language))}
      onPress={() => go('Renewals')}
    />
  );
}
