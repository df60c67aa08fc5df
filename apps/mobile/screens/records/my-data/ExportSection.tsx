import { dayOf } from '@rare/core/rules/local-time';
import { exportFile } from '@rare/core/rules/records/record-export';
import type { ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { shareFile } from '../../../lib/files/share-file';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { exportWithPictures } from '../../../lib/photos/transfer';
import { loadRecordSections } from '../../../lib/records/transfer';
import { useIsCatchingUp, useFirstSync } from '../../../lib/sync/status';
import { myDataText } from '../../../locales/my-data';
import { recordPhotoText } from '../../../locales/record-photos';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Text } from '../../common/basics/Text';
import { csvOf, TABLES, type Table } from './tables';

export function ExportSection(): ReactElement {
  const t = useText(myDataText);
  const photos = useText(recordPhotoText);
  const language = useLanguage();
  const behind = useIsCatchingUp();
  const isPartial = useFirstSync() !== undefined || behind;

  const exportAs = async (table?: Table): Promise<void> => {
    const question = {
      title: t('partialTitle'),
      body: t(behind ? 'partialBody' : 'notArrivedBody'),
    };
    if (isPartial && !(await confirm({ ...question, confirmLabel: t('exportTitle') }))) return;
    toast(t('preparing'));
    const now = new Date();
    const sections = await loadRecordSections(now);
    const name = `${table ?? 'records'}-${dayOf(now)}`;
    let leftOut = 0;
    if (table) await shareFile(`${name}.csv`, 'text/csv', csvOf(table, sections, language));
    else {
      const file = exportWithPictures(exportFile(sections, now), sections.records, () => leftOut++);
      await shareFile(`${name}.json`, 'application/json', file);
    }
    if (leftOut > 0) toast(photos('exportedWithout', { count: leftOut }));
    else toast(t(isPartial ? 'exportedPart' : 'exported'));
  };

  return (
    <Section title={t('exportTitle')}>
      <Text variant="caption">{t('exportNote')}</Text>
      <Rows>
        <Row
          icon="file-export"
          title={t('exportJson')}
          caption={t('exportJsonCaption')}
          onPress={() => exportAs()}
        />
        {TABLES.map((table) => (
          <Row key={table} icon="table" title={t(table)} onPress={() => exportAs(table)} />
        ))}
      </Rows>
    </Section>
  );
}
