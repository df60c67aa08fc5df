import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { editVisit, hasPassed, openQuestions, type LocalVisit } from '../../lib/records/visits';
import { SPACE } from '../../lib/theme/tokens';
import { toastWithUndo } from '../../lib/undo';
import { visitText } from '../../locales/visits';
import { go } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Column } from '../common/basics/layout';
import { Row } from '../common/basics/Row';
import { SyncMark } from '../records/parts/SyncMark';

export function MarkDone({ visit, small }: { visit: LocalVisit; small?: boolean }): ReactElement {
  const t = useText(visitText);
  const finish = async (): Promise<void> =>
    toastWithUndo(t('markedDone'), await editVisit(visit, { done: true }));
  const kind = small ? 'outline' : 'primary';
  return <Button {...{ small, kind }} icon="check" label={t('markDone')} onPress={finish} />;
}

interface Props {
  visit: LocalVisit;
  now: Date;
  /** On Home, where the row must say that it is a visit, and whose. */
  home?: { whose?: string };
}

export function VisitRow({ visit, now, home }: Props): ReactElement {
  const t = useText(visitText);
  const formats = useFormats();
  const when = formats.dayAndTime(visit.at);
  const count = visit.done ? 0 : openQuestions(visit).length;
  return (
    <Column gap="none">
      <Row
        icon={visit.done ? 'check' : 'hospital'}
        title={home ? t('titled', { when }) : when}
        caption={dotted(
          home?.whose,
          visit.hospitalName,
          visit.department,
          count > 0 && t('questionCount', { count }),
          visit.done && t('done'),
        )}
        marks={!home && (visit.pending || visit.refused) && <SyncMark record={visit} />}
        onPress={() => go('Visit', { visitId: visit.id })}
      />
      {!visit.done && hasPassed(visit, now) && (
        <Column style={{ paddingBottom: SPACE.md }}>
          <MarkDone small visit={visit} />
        </Column>
      )}
    </Column>
  );
}
