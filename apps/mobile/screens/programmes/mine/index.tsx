import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useMyApplications } from '../../../lib/queries/programmes';
import { activitiesText } from '../../../locales/activities';
import { programmesText } from '../../../locales/programmes';
import { go, goToTab } from '../../../navigation/go';
import { ApplicationMark } from '../../associations/marks';
import { ListScreen } from '../../frames/ListScreen';
import { Pill } from '../../common/basics/Card';
import { Row, Rows } from '../../common/basics/Row';

export default function MyApplicationsScreen(): ReactElement {
  const t = useText(programmesText);
  const labels = useText(activitiesText);
  const formats = useFormats();
  return (
    <ListScreen
      title={t('myApplications')}
      query={useMyApplications()}
      renderItem={({ programmeId, title, associationName, status, createdAt, awaitsAgreement }) => (
        <Rows>
          <Row
            icon="hand-holding-heart"
            title={title}
            caption={dotted(associationName, t('appliedOn', { date: formats.date(createdAt) }))}
            marks={
              <>
                <ApplicationMark bare status={status} />
                {awaitsAgreement && (
                  <Pill bare icon="lock" tone="warning" label={labels('awaitsAgreement')} />
                )}
              </>
            }
            onPress={() => go('Programme', { programmeId })}
          />
        </Rows>
      )}
      empty={{
        icon: 'hand-holding-heart',
        title: t('noneSent'),
        body: t('noneSentBody'),
        action: { label: t('toAssociations'), onPress: () => goToTab('Associations') },
      }}
    />
  );
}
