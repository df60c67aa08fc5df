import { RECORD_KINDS } from '@rare/core/contract/records/kinds';
import type { ReactElement, ReactNode } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { dropLeftover, keepLeftover, loadReviews } from '../../../lib/records/review';
import { settleDisagreement } from '../../../lib/records/review';
import type { Disagreement, Leftover, Review } from '../../../lib/records/review';
import { useRecords } from '../../../lib/records/use-records';
import { toastWithUndo } from '../../../lib/undo';
import { commonText } from '../../../locales/common';
import { peopleText } from '../../../locales/people';
import { reviewText } from '../../../locales/review';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Column } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { ListScreen } from '../../frames/ListScreen';
import { useRecordWords, type Line } from './words';

const WRITTEN_SHOWN = 5;

function ReviewCard({ review, children }: { review: Review; children: ReactNode }): ReactElement {
  const { title, caption } = useRecordWords().heading(review.subject, review.above);
  return (
    <Card>
      <Column gap="none">
        <Text variant="section">{title}</Text>
        {caption !== '' && <Text variant="caption">{caption}</Text>}
      </Column>
      {children}
    </Card>
  );
}

function Version({ title, lines }: { title: string; lines: Line[] }): ReactElement {
  return (
    <Card kind="tile">
      <Text variant="caption" bold tone="accent">
        {title}
      </Text>
      {lines.map(({ label, value }, place) => (
        <Column key={place} gap="none">
          <Text variant="caption">{label}</Text>
          <Text selectable>{value}</Text>
        </Column>
      ))}
    </Card>
  );
}

function DisagreementCard({ review }: { review: Disagreement }): ReactElement {
  const t = useText(reviewText);
  const common = useText(commonText);
  const formats = useFormats();
  const { lines } = useRecordWords();
  const { kind } = review.subject;
  const { values, writtenAt } = review.rival;
  const keep = async (): Promise<void> => {
    await settleDisagreement(review, 'drop');
    toast(t('kept'));
  };
  const take = async (): Promise<void> =>
    toastWithUndo(
      values ? t('changed') : common('deleted'),
      await settleDisagreement(review, 'take'),
    );
  return (
    <ReviewCard review={review}>
      {values ? (
        <>
          <Version title={t('current')} lines={lines(kind, values.current)} />
          <Version
            title={t('other', { when: formats.dayAndTime(writtenAt) })}
            lines={lines(kind, values.other)}
          />
        </>
      ) : (
        <Text>{t('deletedElsewhere')}</Text>
      )}
      <Button kind="outline" label={t(values ? 'useOther' : 'remove')} onPress={take} />
      <Button kind="outline" label={t(values ? 'keepCurrent' : 'keep')} onPress={keep} />
    </ReviewCard>
  );
}

function LeftoverCard({ review }: { review: Leftover }): ReactElement {
  const t = useText(reviewText);
  const unnamed = useText(peopleText)('unnamed');
  const { heading, lines } = useRecordWords();
  const { subject, written, canKeep } = review;
  const filled = Object.entries(subject.body ?? {}).filter(([, value]) => String(value ?? ''));
  const notes: Partial<Record<string, string>> = {
    person: t('keepsPerson'),
    medication: t('keepsMedicine'),
  };
  const note = canKeep ? notes[subject.kind] : t('cannotKeep');
  const keep = async (): Promise<void> => {
    await keepLeftover(review, unnamed);
    toast(t('kept'));
  };
  const remove = async (): Promise<void> => {
    const question = { title: t('removeTitle'), body: t('removeBody'), confirmLabel: t('remove') };
    if (await confirm({ ...question, destructive: true })) await dropLeftover(review);
  };
  return (
    <ReviewCard review={review}>
      <Text>{t(written.length > 0 ? 'writtenUnder' : 'changedElsewhere')}</Text>
      {written.length > 0 && (
        <Card kind="tile">
          {written.slice(0, WRITTEN_SHOWN).map((one) => {
            const { title, caption } = heading(one);
            return <Text key={one.id}>{dotted(title, caption)}</Text>;
          })}
          {written.length > WRITTEN_SHOWN && (
            <Text variant="caption">{t('andMore', { count: written.length - WRITTEN_SHOWN })}</Text>
          )}
        </Card>
      )}
      {written.length === 0 && filled.length > 0 && (
        <Version title={t('details')} lines={lines(subject.kind, Object.fromEntries(filled))} />
      )}
      {note !== undefined && <Text variant="caption">{note}</Text>}
      {canKeep && <Button label={t('keep')} onPress={keep} />}
      <Button kind="outline" label={t('remove')} onPress={remove} />
    </ReviewCard>
  );
}

export default function RecordReviewScreen(): ReactElement {
  const t = useText(reviewText);
  const reviews = useRecords(RECORD_KINDS, ['reviews'], loadReviews);
  return (
    <ListScreen
      title={t('title')}
      query={reviews}
      renderItem={(review) =>
        'rival' in review ? <DisagreementCard review={review} /> : <LeftoverCard review={review} />
      }
      empty={{ icon: 'circle-check', title: t('none'), body: t('noneBody') }}
    >
      {Boolean(reviews.data?.length) && <Text variant="caption">{t('intro')}</Text>}
    </ListScreen>
  );
}
