import { isDecided, type Application } from '@rare/core/contract/applications';
import type { ReactElement, ReactNode } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { programmesText } from '../../locales/programmes';
import { ApplicationMark } from '../associations/marks';
import { Card } from '../common/basics/Card';
import { Fact } from '../common/basics/Fact';
import { LinkedText } from '../common/basics/LinkedText';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { Documents } from './Documents';

interface Props {
  title: string;
  application: Application;
  /** Its buttons. */
  children: ReactNode;
}

export function ApplicationCard({ title, application, children }: Props): ReactElement {
  const t = useText(programmesText);
  const formats = useFormats();
  const { status, formText, contact, message, createdAt, editedAt } = application;
  return (
    <Card>
      <Column gap="none">
        <Inline spread wrap>
          <Text variant="section">{title}</Text>
          <ApplicationMark status={status} />
        </Inline>
        <Text variant="caption">
          {dotted(
            t('appliedOn', { date: formats.date(createdAt) }),
            editedAt && t('editedOn', { date: formats.date(editedAt) }),
          )}
        </Text>
      </Column>
      <LinkedText>{formText}</LinkedText>
      {contact !== null && <Fact label={t('contact')}>{contact}</Fact>}
      <Documents application={application} />
      {message !== null && (
        <Card kind="tile">
          <Fact label={t(isDecided(application) ? 'fromManagers' : 'askedFor')}>{message}</Fact>
        </Card>
      )}
      {Boolean(children) && <Inline wrap>{children}</Inline>}
    </Card>
  );
}
