import { importKind, isUnderWay, type ImportKind } from '@rare/core/contract/imports';
import { useState, type ReactElement } from 'react';
import { pickFile, type PickedFile } from '../../../lib/files/pick-file';
import { useFormats } from '../../../lib/i18n/format';
import { wordError } from '../../../lib/i18n/problems';
import { useText } from '../../../lib/i18n/text';
import { startImport, useImports } from '../../../lib/queries/imports';
import { importsText } from '../../../locales/imports';
import { Button } from '../../common/basics/Button';
import { Card, Meter } from '../../common/basics/Card';
import { FieldError } from '../../common/forms/Field';
import { Icon } from '../../common/basics/Icon';
import { Inline } from '../../common/basics/layout';
import { ListScreen } from '../../frames/ListScreen';
import { Text } from '../../common/basics/Text';
import NotFoundScreen from '../../not-found';
import { ReportCard } from './ReportCard';

function Upload({ kind, waiting }: { kind: ImportKind; waiting: boolean }): ReactElement {
  const t = useText(importsText);
  const formats = useFormats();
  const [file, setFile] = useState<PickedFile>();
  const [sent, setSent] = useState<number>();
  const [failure, setFailure] = useState<unknown>();
  const choose = async (): Promise<void> => {
    setFile((await pickFile()) ?? file);
    setFailure(undefined);
  };
  const upload = async (chosen: PickedFile, dryRun: boolean): Promise<void> => {
    setFailure(undefined);
    setSent(0);
    await startImport(kind, chosen, dryRun, setSent).catch(setFailure);
    setSent(undefined);
  };
  const uploading = sent !== undefined;
  const progress = t('uploading', { percent: formats.percent(sent ?? 0) });
  const disabled = uploading || waiting;
  return (
    <Card kind="hero">
      <Text>{t(`formats.${kind}`)}</Text>
      <Text variant="caption">{t('howItWorks')}</Text>
      {file && (
        <Card kind="tile">
          <Inline>
            <Icon name="file-lines" tone="accent" />
            <Text bold>{file.name}</Text>
          </Inline>
          <Inline wrap>
            <Button
              grow
              kind="outline"
              label={t('dryRun')}
              disabled={disabled}
              onPress={() => upload(file, true)}
            />
            <Button
              grow
              label={t('import')}
              disabled={disabled}
              onPress={() => upload(file, false)}
            />
          </Inline>
          {uploading && <Meter share={sent} label={progress} />}
          {uploading && <Text variant="caption">{progress}</Text>}
          {failure !== undefined && <FieldError error={wordError(failure)} />}
        </Card>
      )}
      <Button
        kind={file ? 'plain' : 'primary'}
        icon="folder-open"
        label={t(file ? 'chooseAnother' : 'choose')}
        disabled={uploading}
        onPress={choose}
      />
    </Card>
  );
}

function Imports({ kind }: { kind: ImportKind }): ReactElement {
  const t = useText(importsText);
  const imports = useImports(kind);
  return (
    <ListScreen
      title={t(`title.${kind}`)}
      query={imports}
      renderItem={(report) => <ReportCard key={report.id} report={report} />}
      empty={{ icon: 'file-import', title: t('none') }}
    >
      <Upload kind={kind} waiting={imports.data?.some(isUnderWay) ?? false} />
      <Text variant="section">{t('reports')}</Text>
    </ListScreen>
  );
}

export default function ImportScreen({ kind }: { kind: ImportKind }): ReactElement {
  return importKind.safeParse(kind).success ? (
    <Imports key={kind} kind={kind} />
  ) : (
    <NotFoundScreen />
  );
}
