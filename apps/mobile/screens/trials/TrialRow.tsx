import type { TrialStatus, TrialSummary } from '@rare/core/contract/trials';
import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { trialStatusText } from '../../locales/trial-status';
import { trialsText } from '../../locales/trials';
import { Pill } from '../common/basics/Card';
import { Row } from '../common/basics/Row';
import { recentSince } from './recent';
import { useTrialWords } from './use-trial-words';

const OPEN: TrialStatus[] = ['recruiting', 'expanded_access'];

export function StatusPill({
  status,
  bare,
}: {
  status: TrialStatus;
  bare?: boolean;
}): ReactElement {
  const t = useText(trialStatusText);
  const open = OPEN.includes(status);
  return (
    <Pill
      bare={bare}
      label={t(status)}
      icon={open ? 'door-open' : undefined}
      tone={open ? 'accent' : 'soft'}
    />
  );
}

export function TrialRow({
  trial,
  onPress,
}: {
  trial: TrialSummary;
  onPress(): void;
}): ReactElement {
  const t = useText(trialsText);
  const words = useTrialWords();
  const isNew = (trial.newSince ?? '') >= recentSince();
  return (
    <Row
      title={trial.title}
      caption={words.caption(trial)}
      marks={
        <>
          {isNew && <Pill bare icon="circle" label={t('new')} />}
          <StatusPill bare status={trial.status} />
        </>
      }
      spokenMarks={[isNew && t('new'), words.status(trial.status)].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}
