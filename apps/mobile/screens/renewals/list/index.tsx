import { dayOf } from '@rare/core/rules/local-time';
import type { ReactElement } from 'react';
import { useNow } from '../../../lib/clock';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { useActivePersonId } from '../../../lib/records/people';
import { useRenewals } from '../../../lib/records/renewals';
import { renewalText } from '../../../locales/renewals';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Row, Rows } from '../../common/basics/Row';
import { Loaded } from '../../common/loading/states';
import { Screen } from '../../frames/Screen';
import { ActivePerson } from '../../records/parts/ActivePerson';
import { NoRecords } from '../../records/parts/NoRecords';
import { SyncMark } from '../../records/parts/SyncMark';
import { RemindersBanner } from '../../reminders/RemindersBanner';
import { wordEnd } from '../wording';

export default function RenewalsScreen(): ReactElement {
  const t = useText(renewalText);
  const language = useLanguage();
  const today = dayOf(useNow());
  const query = useRenewals(useActivePersonId());
  const add = <Button icon="plus" label={t('add')} onPress={() => go('NewRenewal')} />;
  return (
    <Screen title={t('title')} footer={add}>
      <ActivePerson />
      <RemindersBanner />
      <Loaded query={query}>
        {(renewals) =>
          renewals.length === 0 ? (
            <NoRecords icon="calendar-check" title={t('none')} body={t('noneBody')} />
          ) : (
            <Rows>
              {renewals.map((renewal) => (
                <Row
                  key={renewal.id}
                  icon={renewal.endDate < today ? 'calendar-xmark' : 'calendar-check'}
                  title={renewal.name}
                  caption={wordEnd(renewal.endDate, today, language)}
                  marks={(renewal.pending || renewal.refused) && <SyncMark record={renewal} />}
                  onPress={() => go('EditRenewal', { renewalId: renewal.id })}
                />
              ))}
            </Rows>
          )
        }
      </Loaded>
    </Screen>
  );
}
