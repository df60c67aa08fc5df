import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { useActivePersonId } from '../../lib/records/people';
import { listRecords } from '../../lib/records/store';
import { loadSymptoms } from '../../lib/records/symptoms';
import { useRecords } from '../../lib/records/use-records';
import { symptomText } from '../../locales/symptoms';
import { go } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Column, Section } from '../common/basics/layout';
import { Row, Rows } from '../common/basics/Row';
import { Loaded } from '../common/loading/states';
import { NoRecords } from '../records/parts/NoRecords';
import { EntryRow } from './EntryRow';

const SHOWN = 8;

/** The Symptoms part of the Records tab, for the active person. */
export function SymptomsView(): ReactElement {
  const t = useText(symptomText);
  const personId = useActivePersonId();
  const query = useRecords(['symptom', 'symptomEntry'], ['recentEntries', personId], async () => ({
    symptoms: await loadSymptoms(personId),
    entries: await listRecords('symptomEntry', { personId, newestFirst: true, limit: SHOWN + 1 }),
  }));
  return (
    <Column>
      {query.data?.entries.length === 0 && (
        <NoRecords icon="wave-square" title={t('none')} body={t('noneBody')} />
      )}
      <Button icon="plus" label={t('log')} onPress={() => go('LogSymptom')} />
      <Loaded query={query}>
        {({ symptoms, entries }) => (
          <>
            {symptoms.length > 0 && (
              <Rows>
                <Row
                  icon="chart-line"
                  title={t('pattern')}
                  caption={t('patternCaption')}
                  onPress={() => go('Pattern')}
                />
                <Row
                  icon="list"
                  title={t('list')}
                  caption={t('listCaption')}
                  onPress={() => go('SymptomList')}
                />
              </Rows>
            )}
            {entries.length > 0 && (
              <Section title={t('recent')}>
                <Rows>
                  {entries.slice(0, SHOWN).map((entry) => (
                    <EntryRow key={entry.id} entry={entry} symptoms={symptoms} />
                  ))}
                </Rows>
              </Section>
            )}
            {entries.length > SHOWN && (
              <Button kind="outline" label={t('history')} onPress={() => go('SymptomHistory')} />
            )}
          </>
        )}
      </Loaded>
    </Column>
  );
}
