import { DOCUMENT_DAYS, MAX_FILES_PER_DOCUMENT } from '@rare/core/contract/applications';
import { missingDocuments, type NeededDocument } from '@rare/core/contract/applications';
import { useEffect, type ReactElement } from 'react';
import type { Form } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { useUploads, type DraftFile } from '../../../lib/images/use-uploads';
import { attachmentsText } from '../../../locales/attachments';
import { programmesText } from '../../../locales/programmes';
import { AttachmentsField } from '../../attachments/AttachmentsField';
import { Card } from '../../common/basics/Card';
import { Section } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';

export type DraftDocument = DraftFile & { document: string | null };

interface Props {
  needed: NeededDocument[];
  form: Pick<Form<{ attachments: DraftDocument[] }>, 'values' | 'set' | 'errorAt'>;
  /** Hears why a document's uploads hold the form up, and when they no longer do. It must be stable. */
  onObstacle(label: string, obstacle: string | undefined): void;
}

function DocumentField({ name, needed, form, onObstacle }: Props & { name: string | null }) {
  const t = useText(programmesText);
  const all = form.values.attachments;
  const files = all.filter(({ document }) => document === name);
  const uploads = useUploads(files, (changed) => {
    const others = all.filter(({ document }) => document !== name);
    form.set({ attachments: [...others, ...changed.map((file) => ({ ...file, document: name }))] });
  });
  const label = name ?? t('otherDocuments');
  const { obstacle } = uploads;
  useEffect(() => {
    onObstacle(label, obstacle);
    return () => onObstacle(label, undefined);
  }, [label, obstacle, onObstacle]);
  const isMissing = name !== null && missingDocuments(needed, all).includes(name);
  return (
    <Card>
      <AttachmentsField
        pdfs
        brief
        label={label}
        required={needed.some((document) => document.name === name && document.required)}
        uploads={uploads}
        most={MAX_FILES_PER_DOCUMENT}
        error={isMissing ? form.errorAt('documents') : undefined}
        errorAt={(at) => form.errorAt(`attachments.${all.findIndex((file) => file === files[at])}`)}
      />
    </Card>
  );
}

/** A place for each document that is needed, or was when it was attached, and one for any other. */
export function DocumentFields(props: Props): ReactElement {
  const t = useText(programmesText);
  const attachments = useText(attachmentsText);
  const listed = props.needed.map(({ name }) => name);
  const attached = props.form.values.attachments.flatMap(({ document }) => document ?? []);
  return (
    <Section title={t('documents')}>
      <Text variant="caption">{t('documentRules', DOCUMENT_DAYS)}</Text>
      <Text variant="caption">{attachments('fileRules', { most: MAX_FILES_PER_DOCUMENT })}</Text>
      {[...new Set([...listed, ...attached]), null].map((name) => (
        <DocumentField key={name ?? ''} name={name} {...props} />
      ))}
    </Section>
  );
}
