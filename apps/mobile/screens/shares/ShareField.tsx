import { useState, type ReactElement } from 'react';
import type { FieldProps } from '../../lib/forms/use-form';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { useMyShare, useMyShares } from '../../lib/queries/shares';
import { shareText } from '../../locales/shares';
import { Button } from '../common/basics/Button';
import { Field } from '../common/forms/Field';
import { Submit } from '../common/forms/Submit';
import { Section } from '../common/basics/layout';
import { Row, Rows } from '../common/basics/Row';
import { Sheet } from '../common/overlays/Sheet';
import { Loaded } from '../common/loading/states';
import { ShareCard } from './ShareCard';
import { ShareChoices } from './ShareChoices';
import { useShareForm } from './use-share-form';

const EARLIER_OFFERED = 3;

function AttachSheet(props: { attach(id: string): void; onClose(): void }): ReactElement {
  const t = useText(shareText);
  const formats = useFormats();
  const draft = useShareForm(({ id }) => props.attach(id));
  const standing = useMyShares().data?.filter(({ snapshot }) => snapshot) ?? [];
  return (
    <Sheet
      title={t('newTitle')}
      onClose={props.onClose}
      footer={<Submit form={draft.form} submitLabel={t('createAndAttach')} />}
    >
      <ShareChoices {...draft} />
      {standing.length > 0 && (
        <Section title={t('earlier')}>
          <Rows>
            {standing.slice(0, EARLIER_OFFERED).map(({ id, fromDate, toDate, includes }) => (
              <Row
                key={id}
                icon="chart-line"
                title={formats.span(fromDate, toDate)}
                caption={dotted(...includes.map((log) => t(log)))}
                onPress={() => props.attach(id)}
              />
            ))}
          </Rows>
        </Section>
      )}
    </Sheet>
  );
}

function Attached({ id }: { id: string }): ReactElement {
  return <Loaded query={useMyShare(id)}>{(share) => <ShareCard share={share} />}</Loaded>;
}

/** A post's health share, by id. It is made in a sheet, so the post being written stays put. */
export function ShareField({ value, onChange, error }: FieldProps<string | null>): ReactElement {
  const t = useText(shareText);
  const [open, setOpen] = useState(false);
  const attach = (id: string): void => {
    setOpen(false);
    onChange(id);
  };
  return (
    <Field optional label={t('healthShare')} error={error}>
      {value ? (
        <>
          <Attached id={value} />
          <Button
            small
            kind="plain"
            icon="xmark"
            label={t('detach')}
            onPress={() => onChange(null)}
          />
        </>
      ) : (
        <Button
          kind="outline"
          icon="chart-line"
          label={t('attach')}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <AttachSheet attach={attach} onClose={() => setOpen(false)} />}
    </Field>
  );
}
