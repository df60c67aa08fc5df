import type { Application, NeededDocument } from '@rare/core/contract/applications';
import { useEffect, useState, type ReactElement } from 'react';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { removePhotos } from '../../lib/images/kept';
import { programmesText } from '../../locales/programmes';
import { Attachments } from '../attachments/Attachments';
import { Button } from '../common/basics/Button';
import { Column } from '../common/basics/layout';
import { Text } from '../common/basics/Text';

export function useDocumentWords(): (document: NeededDocument) => string {
  const t = useText(programmesText);
  return ({ name, required }) => (required ? name : t('optionalDocument', { name }));
}

/** Showing a photo stores it on the device, and these must not stay there once they are closed. */
function Files({ files }: { files: Application['attachments'] }): ReactElement {
  const t = useText(programmesText);
  const ids = files.map(({ id }) => id).join();
  useEffect(() => {
    const isShown = (name: string): boolean => ids.split(',').some((id) => name.startsWith(id));
    return () => void removePhotos(isShown).catch(() => undefined);
  }, [ids]);
  const names = [...new Set(files.map(({ document }) => document))];
  return (
    <>
      {names.map((name) => (
        <Column key={name ?? ''} gap="xs">
          <Text variant="caption" bold>
            {name ?? t('otherDocuments')}
          </Text>
          <Attachments files={files.filter(({ document }) => document === name)} />
        </Column>
      ))}
    </>
  );
}

/** An application's files. None is fetched until they are asked for. */
export function Documents({ application }: { application: Application }): ReactElement | null {
  const t = useText(programmesText);
  const formats = useFormats();
  // A list reuses this for other applications as it scrolls.
  const [openedId, setOpenedId] = useState<string>();
  const { id, attachments, attachmentsKeptUntil, attachmentsErasedAt } = application;
  if (attachmentsKeptUntil === null) {
    if (attachmentsErasedAt === null) return null;
    return (
      <Text variant="caption">
        {t('erasedOn', { date: formats.fullDate(attachmentsErasedAt) })}
      </Text>
    );
  }
  const opened = openedId === id;
  return (
    <>
      <Button
        small
        kind="outline"
        icon={opened ? 'chevron-up' : 'paperclip'}
        expanded={opened}
        label={t('fileCount', { count: attachments.length })}
        onPress={() => setOpenedId(opened ? undefined : id)}
      />
      {opened && (
        <>
          <Files files={attachments} />
          <Text variant="caption">
            {t('keptUntil', { date: formats.fullDate(attachmentsKeptUntil) })}
          </Text>
        </>
      )}
    </>
  );
}
