import type { SurveyConsent } from '@rare/core/contract/surveys';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useConsents } from '../../../lib/queries/settings';
import { useSurveyConsents } from '../../../lib/queries/surveys';
import { activitiesText } from '../../../locales/activities';
import { settingsText } from '../../../locales/settings';
import { surveysText } from '../../../locales/surveys';
import { go } from '../../../navigation/go';
import { ConsentTerms } from '../../account/ConsentTerms';
import { Row, Rows } from '../../common/basics/Row';
import { Section } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { ShowMore } from '../../frames/ListScreen';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';

function SurveyConsents(): ReactElement {
  const t = useText(surveysText);
  const labels = useText(activitiesText);
  const formats = useFormats();
  const query = useSurveyConsents();
  const rowOf = ({ surveyId, title, round, submittedAt, ...terms }: SurveyConsent) => {
    const names = [terms.associationName, ...terms.recipients.map(({ name }) => name)].join(', ');
    return (
      <Row
        key={surveyId}
        icon="square-poll-horizontal"
        title={dotted(title, round > 1 && labels('round', { count: round }))}
        caption={dotted(formats.fullDate(submittedAt), t('resultsGoTo', { names }))}
        onPress={() => go('MyAnswers', { surveyId })}
      />
    );
  };
  return (
    <Section title={t('consents')}>
      <Loaded query={query}>
        {(consents) =>
          consents.length > 0 ? (
            <Rows>{consents.map(rowOf)}</Rows>
          ) : (
            <Text variant="caption">{t('noConsents')}</Text>
          )
        }
      </Loaded>
      <ShowMore query={query} />
    </Section>
  );
}

export default function ConsentsScreen(): ReactElement {
  const t = useText(settingsText);
  const formats = useFormats();
  return (
    <Screen title={t('consents')}>
      <Loaded query={useConsents()}>
        {(consents) => (
          <Rows>
            {consents.map(({ version, givenAt }) => (
              <Row
                key={version}
                icon="circle-check"
                title={t('consentGiven', { version })}
                caption={`${formats.fullDate(givenAt)} ${formats.time(givenAt)}`}
              />
            ))}
            <Row
              destructive
              icon="ban"
              title={t('withdraw')}
              caption={t('withdrawBody')}
              onPress={() => go('DeleteAccount')}
            />
          </Rows>
        )}
      </Loaded>
      <ConsentTerms />
      <SurveyConsents />
    </Screen>
  );
}
