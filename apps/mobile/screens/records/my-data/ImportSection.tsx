import { hasCode } from '@rare/core/contract/errors';
import { useState, type ReactElement } from 'react';
import { pickFile } from '../../../lib/files/pick-file';
import { useWordIssue, wordError } from '../../../lib/i18n/problems';
import { useText } from '../../../lib/i18n/text';
import { importPictures } from '../../../lib/photos/transfer';
import { restoreRecords, importRecords, type ImportOutcome } from '../../../lib/records/transfer';
import { myDataText } from '../../../locales/my-data';
import { recordPhotoText } from '../../../locales/record-photos';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { Column, Section } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { ListedTwice } from '../../medications/ListedTwice';

type Imported = ImportOutcome & { file: Blob; picturesWhole: boolean };

function Refusal({ error }: { error: unknown }): ReactElement {
  const wordIssue = useWordIssue();
  const t = useText(myDataText);
  const fields = hasCode(error, 'export_bad_record') ? error.fields : undefined;
  const [path = '', issue] = Object.entries(fields ?? {})[0] ?? [];
  const [, place, ...field] = path.split('.');
  const reason = issue
    ? t('badRecord', { number: Number(place) + 1, field: field.join('.'), issue: wordIssue(issue) })
    : wordError(error);
  return <Banner kind="danger" message={t('unchanged', { reason })} />;
}

export function ImportSection(): ReactElement {
  const t = useText(myDataText);
  const photos = useText(recordPhotoText);
  const [{ outcome, error }, show] = useState<{ outcome?: Imported; error?: unknown }>({});

  const addPictures = async (result: ImportOutcome, file: Blob): Promise<void> =>
    show({ outcome: { ...result, file, picturesWhole: await importPictures(file) } });
  const choose = async (): Promise<void> => {
    const file = await pickFile();
    if (!file) return;
    show({});
    await importRecords(file.content).then(
      (result) => addPictures(result, file.content),
      (reason: unknown) => show({ error: reason }),
    );
  };
  const restoreDeleted = async ({ restored, kept, deleted, file }: Imported): Promise<void> => {
    await restoreRecords(deleted);
    await addPictures({ restored: restored + deleted.length, kept, deleted: [] }, file);
  };

  return (
    <Section title={t('importTitle')}>
      <Text variant="caption">{t('importNote')}</Text>
      <Column aria-live="polite">
        {error !== undefined && <Refusal error={error} />}
        {outcome && (
          <Banner
            icon="circle-check"
            message={t('imported', { restored: outcome.restored, kept: outcome.kept })}
          />
        )}
        {outcome && <ListedTwice />}
        {outcome?.picturesWhole === false && (
          <Banner kind="warning" message={photos('notImported')} />
        )}
        {outcome && outcome.deleted.length > 0 && (
          <Banner
            kind="warning"
            message={t('deletedSince', { count: outcome.deleted.length })}
            action={{ label: t('bringBack'), onPress: () => restoreDeleted(outcome) }}
          />
        )}
        <Button kind="outline" icon="file-import" label={t('importFile')} onPress={choose} />
      </Column>
    </Section>
  );
}
