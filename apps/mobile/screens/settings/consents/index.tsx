import type { ReactElement } from 'react';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useConsents } from '../../../lib/queries/settings';
import { settingsText } from '../../../locales/settings';
import { go } from '../../../navigation/go';
import { ConsentTerms } from '../../account/ConsentTerms';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';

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
    </Screen>
  );
}
