import { retractionInput } from '@rare/core/contract/news-content';
import { useState, type ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { changeSummary, deleteDraft } from '../../../lib/queries/news-desk';
import { newsDeskText } from '../../../locales/news-desk';
import { go } from '../../../navigation/go';
import { deleteAndGoBack } from '../../frames/endings';
import { Submit } from '../../common/forms/Submit';
import { Menu } from '../../common/forms/Select';
import { Sheet } from '../../common/overlays/Sheet';
import { Text } from '../../common/basics/Text';
import { NoteFields } from './Fields';
import { Revisions } from './Revisions';
import type { Versions } from './use-versions';
import { writtenOf, type Written } from './values';

function Retract({ versions, onClose }: { versions: Versions; onClose(): void }): ReactElement {
  const t = useText(newsDeskText);
  const form = useForm({
    schema: retractionInput,
    initialValues: { noteKo: '', noteEn: '' },
    toInput: (notes) => ({ ...notes, version: versions.stored.version }),
    async onSubmit(body) {
      await versions.send(({ id }) => changeSummary('retract', { params: { id }, body }));
      onClose();
      toast(t('retracted'));
    },
  });
  return (
    <Sheet title={t('retract')} onClose={onClose}>
      <Text>{t('retractBody')}</Text>
      <NoteFields form={form} label={t('retractReason')} />
      <Submit form={form} submitLabel={t('retract')} />
    </Sheet>
  );
}

interface Props {
  versions: Versions;
  onRestore(written: Written): void;
  /** The summary is gone, so its unsaved work must not be saved or kept. */
  onDeleted(): void;
}

export function MoreActions({ versions, onRestore, onDeleted }: Props): ReactElement {
  const t = useText(newsDeskText);
  const [sheet, setSheet] = useState<'revisions' | 'retract'>();
  const { id, status } = versions.stored;
  const close = (): void => setSheet(undefined);

  const unschedule = async (): Promise<void> => {
    await versions.send(({ version }) =>
      changeSummary('unschedule', { params: { id }, body: { version } }),
    );
    toast(t('unscheduled'));
  };
  const remove = (): Promise<void> =>
    deleteAndGoBack({ title: t('deleteTitle'), body: t('deleteBody') }, async () => {
      await versions.send((base) => deleteDraft(id, base.version).then(() => base));
      onDeleted();
    });

  return (
    <>
      <Menu
        label={t('more')}
        items={[
          {
            title: t('revisions'),
            icon: 'clock-rotate-left',
            onPress: () => setSheet('revisions'),
          },
          status === 'scheduled' && {
            title: t('unschedule'),
            icon: 'calendar-xmark',
            onPress: unschedule,
          },
          status === 'published' && {
            title: t('asReader'),
            icon: 'eye',
            onPress: () => go('News', { newsId: id }),
          },
          status === 'published' && {
            title: t('retract'),
            icon: 'ban',
            destructive: true,
            onPress: () => setSheet('retract'),
          },
          status === 'draft' && {
            title: t('deleteDraft'),
            icon: 'trash',
            destructive: true,
            onPress: remove,
          },
        ]}
      />
      {sheet === 'retract' && <Retract versions={versions} onClose={close} />}
      {sheet === 'revisions' && (
        <Revisions
          newsId={id}
          onClose={close}
          onUse={
            status === 'retracted'
              ? undefined
              : (revision) => {
                  close();
                  onRestore(writtenOf(revision));
                }
          }
        />
      )}
    </>
  );
}
