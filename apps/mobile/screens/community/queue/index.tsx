import { useState, type ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import {
  liftSuspension,
  useReportQueue,
  useSuspendedMembers,
} from '../../../lib/queries/moderation';
import { moderationText } from '../../../locales/moderation';
import { go } from '../../../navigation/go';
import { IconButton } from '../../common/basics/Button';
import { Segmented } from '../../common/forms/Chips';
import { ListScreen } from '../../frames/ListScreen';
import { useNameOf } from '../Byline';
import { MemberRow } from '../safety/MemberRow';
import { CaseCard } from './CaseCard';

const VIEWS = ['waiting', 'suspendedMembers'] as const;

export default function ReportQueueScreen(): ReactElement {
  const t = useText(moderationText);
  const formats = useFormats();
  const nameOf = useNameOf();
  const [view, setView] = useState<(typeof VIEWS)[number]>('waiting');
  const queue = useReportQueue();
  const suspended = useSuspendedMembers();
  const frame = {
    wide: true,
    title: t('queue'),
    actions: (
      <IconButton icon="clock-rotate-left" label={t('log')} onPress={() => go('ModerationLog')} />
    ),
    children: (
      <Segmented
        label={t('queue')}
        options={VIEWS.map((value) => ({ value, label: t(value) }))}
        value={view}
        onChange={setView}
      />
    ),
  };
  return view === 'waiting' ? (
    <ListScreen
      {...frame}
      query={queue}
      empty={{ icon: 'circle-check', title: t('queueEmpty') }}
      renderItem={(item) => <CaseCard key={item.id} item={item} />}
    />
  ) : (
    <ListScreen
      {...frame}
      query={suspended}
      empty={{ icon: 'user-check', title: t('nobodySuspended') }}
      renderItem={({ id, nickname, until, reason }) => (
        <MemberRow
          name={nameOf(nickname)}
          caption={dotted(t('until', { until: formats.dayAndTime(until) }), reason)}
          label={t('lift')}
          onPress={() => liftSuspension(id).then(() => toast(t('lifted')))}
        />
      )}
    />
  );
}
