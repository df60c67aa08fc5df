import { visit as visitBody } from '@rare/core/contract/records/visits';
import { useState, type ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { editVisit, type LocalVisit } from '../../../lib/records/visits';
import { commonText } from '../../../locales/common';
import { visitText } from '../../../locales/visits';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { DraftNotice, Submit } from '../../common/forms/Submit';
import { Section } from '../../common/basics/layout';
import { Sheet } from '../../common/overlays/Sheet';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';

function NotesSheet({ visit, onClose }: { visit: LocalVisit; onClose(): void }): ReactElement {
  const t = useText(visitText);
  const common = useText(commonText);
  const form = useForm({
    schema: visitBody.pick({ notes: true }),
    draft: `visit-notes:${visit.id}`,
    stored: { notes: visit.notes ?? '' },
    describe: { notes: t('notes') },
    async onSubmit(change) {
      await editVisit(visit, change);
      onClose();
      toast(common('saved'));
    },
  });

  return (
    <Sheet title={t('notes')} onClose={onClose}>
      <DraftNotice form={form} />
      <TextField
        autoFocus
        hideLabel
        multiline
        label={t('notesField')}
        placeholder={t('notesHint')}
        {...form.field('notes')}
      />
      <Submit form={form} />
    </Sheet>
  );
}

export function Notes({ visit }: { visit: LocalVisit }): ReactElement {
  const t = useText(visitText);
  const [editing, setEditing] = useState(false);
  return (
    <Section title={t('notes')}>
      {visit.notes !== null && (
        <Card>
          <Text selectable>{visit.notes}</Text>
        </Card>
      )}
      <Button
        kind="outline"
        icon="pen"
        label={t(visit.notes ? 'editNotes' : 'addNotes')}
        onPress={() => setEditing(true)}
      />
      {editing && <NotesSheet visit={visit} onClose={() => setEditing(false)} />}
    </Section>
  );
}
