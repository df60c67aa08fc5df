import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { useFollowingVisit, type LocalVisit } from '../../lib/records/visits';
import { visitText } from '../../locales/visits';
import { go } from '../../navigation/go';
import { Banner } from '../common/basics/Banner';
import { Row } from '../common/basics/Row';

/** Offers to book the next visit, and leads to it once there is one. */
export function FollowingVisit({ after }: { after: LocalVisit }): ReactElement | null {
  const t = useText(visitText);
  const formats = useFormats();
  const { data: next, isPending } = useFollowingVisit(after);
  if (isPending) return null;
  return next ? (
    <Row
      icon="calendar-check"
      title={t('following', { when: formats.dayAndTime(next.at) })}
      caption={dotted(next.hospitalName, next.department)}
      onPress={() => go('Visit', { visitId: next.id })}
    />
  ) : (
    <Row
      icon="forward"
      title={t('bookNext')}
      caption={t('bookNextCaption')}
      onPress={() => go('NewVisit', { after: after.id })}
    />
  );
}

/** For a form that was opened by its link, or before another device's booking arrived. */
export function AlreadyBooked({ after }: { after: LocalVisit }): ReactElement | null {
  const t = useText(visitText);
  const formats = useFormats();
  const next = useFollowingVisit(after).data;
  if (!next) return null;
  return (
    <Banner kind="warning" message={t('alreadyBooked', { when: formats.dayAndTime(next.at) })} />
  );
}
