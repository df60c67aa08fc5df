import type { TrialStatus, TrialSummary } from '@rare/core/contract/trials';
import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { trialStatusText } from '../../locales/trial-status';
import { Pill } from '../common/basics/Card';
import { Row } from '../common/basics/Row';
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
  const words = useTrialWords();
  return (
    <Row
      title={trial.title}
      caption={words.caption(trial)}
      marks={<StatusPill bare status={trial.status} />}
      onPress={onPress}
    />
  );
}
