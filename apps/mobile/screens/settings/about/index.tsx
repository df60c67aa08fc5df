import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { commonText } from '../../../locales/common';
import { settingsText } from '../../../locales/settings';
import { go } from '../../../navigation/go';
import { ConsentTerms } from '../../account/ConsentTerms';
import { Card } from '../../common/Card';
import { Row, Rows } from '../../common/Row';
import { Screen } from '../../common/Screen';
import { Text } from '../../common/Text';

export default function AboutScreen(): ReactElement {
  const [t, common] = [useText(settingsText), useText(commonText)];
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
