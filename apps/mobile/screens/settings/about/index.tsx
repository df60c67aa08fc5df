import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { commonText } from '../../../locales/common';
import { settingsText } from '../../../locales/settings';
import { go } from '../../../navigation/go';
import { ConsentTerms } from '../../account/ConsentTerms';
import { Card } from '../../common/basics/Card';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { Text } from '../../common/basics/Text';

export default function AboutScreen(): ReactElement {
  const t = useText(settingsText);
  const common = useText(commonText);
  return (
    <Screen title={t('about')}>
      <Card kind="hero">
        <Text variant="section">{common('appName')}</Text>
        <Text>{t('notAdvice')}</Text>
        <Text variant="caption">
          {t('version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </Card>
      <ConsentTerms />
      <Text variant="caption">{t('noTracking')}</Text>
      <Rows>
        <Row icon="database" title={t('sources')} onPress={() => go('Sources')} />
      </Rows>
    </Screen>
  );
}
