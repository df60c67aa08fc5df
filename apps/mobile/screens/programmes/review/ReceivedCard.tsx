import {
  decisionInput,
  isDecided,
  type ReceivedApplication,
} from '@rare/core/contract/applications';
import type { ReactElement } from 'react';
import type * as z from 'zod';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { decide } from '../../../lib/queries/programmes';
import { commonText } from '../../../locales/common';
import { programmesText } from '../../../locales/programmes';
import { Button } from '../../common/basics/Button';
import { Submit } from '../../common/forms/Submit';
import { TextField } from '../../common/forms/TextField';
import { Sheet } from '../../common/overlays/Sheet';
import { closeIfStale } from '../../frames/endings';
import { ApplicationCard } from '../ApplicationCard';

type Outcome = z.output<typeof decisionInput>['status'];

export interface Decision {
  /** As the manager read it. */
  application: ReceivedApplication;
  /** The status that it has already means that only the message is corrected. */
  status: Outcome;
  title: string;
}

export function DecisionSheet({
  decision,
  onClose,
}: {
  decision: Decision;
  onClose(): void;
}): ReactElement {
  const t = useText(programmesText);
  const { application, status, title } = decision;
  const { id, version } = application;
  const corrects = status === application.status;
  const asks = status === 'incomplete';
  const form = useForm({
    schema: decisionInput,
    initialValues: { status, message: (corrects && application.message) || '' },
    draft: `decision:${id}:${status}`,
    async onSubmit(input) {
      const saved = await decide(id, { ...input, version }).catch(closeIfStale(onClose));
      onClose();
      if (saved.version !== version) toast(t('decided'));
    },
  });
  const sendLabel = asks ? 'sendRequest' : 'sendDecision';
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        multiline
        optional={!asks}
        label={t(asks ? 'whatIsMissing' : 'message')}
        hint={asks ? t('whatIsMissingHint') : undefined}
        {...form.field('message')}
      />
      <Submit form={form} submitLabel={t(corrects ? 'sendCorrection' : sendLabel)} />
    </Sheet>
  );
}

interface Props {
  application: ReceivedApplication;
  onDecide(decision: Decision): void;
}

export function ReceivedCard({ application, onDecide }: Props): ReactElement {
  const t = useText(programmesText);
  const common = useText(commonText);
  const nickname = application.nickname ?? common('withdrawnMember');
  const button = (status: Outcome): ReactElement => {
    const corrects = status === application.status;
    const title = t(corrects ? 'correctFor' : `decide.${status}`, { nickname });
    return (
      <Button
        key={status}
        grow
        small={isDecided(application)}
        kind={status === 'accepted' && application.status === 'submitted' ? 'primary' : 'outline'}
        label={t(corrects ? 'correct' : `to.${status}`)}
        spokenLabel={title}
        onPress={() => onDecide({ application, status, title })}
      />
    );
  };
  return (
    <ApplicationCard title={nickname} application={application}>
      {(['incomplete', 'declined', 'accepted'] as const).map(button)}
    </ApplicationCard>
  );
}
