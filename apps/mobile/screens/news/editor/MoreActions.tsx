import { retractionInput } from '@rare/core/contract/news-content';
import { useState, type ReactElement } from 'react';
import { confirm, toast, toastError } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { changeSummary, deleteDraft } from '../../../lib/queries/news-desk';
import { commonText } from '../../../locales/common';
import { newsDeskText } from '../../../locales/news-desk';
import { go, goBack } from '../../../navigation/go';
import { Submit } from '../../common/FormScreen';
import { Menu } from '../../common/Select';
import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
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
  const [t, common] = [useText(newsDeskText), useText(commonText)];
  const [sheet, setSheet] = useState<'revisions' | 'retract'>();
  const { id, status } = versions.stored;
  const close = (): void => setSheet(undefined);

  const unschedule = async (): Promise<void> => {
    await versions.send(({ version }) =>
      changeSummary('unschedule', { params: { id }, body: { version } }),
    );
    toast(t('unscheduled'));
  };
  const remove = async (): Promise<void> => {
    const question = { title: t('deleteTitle'), body: t('deleteBody'), destructive: true };
    if (!(await confirm({ ...question, confirmLabel: common('delete') }))) return;
    await versions.send(async (base) => {
      await deleteDraft(id, base.version);
      return base;
    });
    onDeleted();
    toast(common('deleted'));
    goBack();
  };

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
            onPress: () => unschedule().catch(toastError),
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
            onPress: () => remove().catch(toastError),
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
