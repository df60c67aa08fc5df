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
import { isHidden } from '../desk-marks';
import { NoteFields } from './Fields';
import { Revisions } from './Revisions';
import type { OpenSummary } from './use-summary';
import { writtenOf, type Written } from './values';

function Retract({ summary, onClose }: { summary: OpenSummary; onClose(): void }): ReactElement {
  const t = useText(newsDeskText);
  const form = useForm({
    schema: retractionInput,
    initialValues: { noteKo: '', noteEn: '' },
    async onSubmit(notes) {
      const params = { id: summary.stored.id };
      await summary.decide((version) =>
        changeSummary('retract', { params, body: { ...notes, version } }),
      );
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
  summary: OpenSummary;
  onRestore(written: Written): void;
  /** The summary is gone, so its unsaved work must not be saved or kept. */
  onDeleted(): void;
}

export function MoreActions({ summary, onRestore, onDeleted }: Props): ReactElement {
  const t = useText(newsDeskText);
  const [sheet, setSheet] = useState<'revisions' | 'retract'>();
  const { id, status } = summary.stored;
  const close = (): void => setSheet(undefined);

  const unschedule = async (): Promise<void> => {
    await summary.decide((version) =>
      changeSummary('unschedule', { params: { id }, body: { version } }),
    );
    toast(t('unscheduled'));
  };
  const remove = (): Promise<void> =>
    deleteAndGoBack({ title: t('deleteTitle'), body: t('deleteBody') }, async () => {
      await summary.decide((version) => deleteDraft(id, version).then(() => summary.stored));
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
          status === 'published' &&
            !isHidden(summary.stored) && {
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
      {sheet === 'retract' && <Retract summary={summary} onClose={close} />}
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
