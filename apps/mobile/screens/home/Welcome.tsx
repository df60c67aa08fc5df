import { useEffect, type ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { commonText } from '../../locales/common';
import { homeText } from '../../locales/home';
import { ensureMember, go, goToTab } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Card } from '../common/basics/Card';
import { Section } from '../common/basics/layout';
import { Row, Rows } from '../common/basics/Row';
import { Screen } from '../frames/Screen';
import { Text } from '../common/basics/Text';

/** A guest's Home. It imports nothing that would open the records database. */
export function Welcome(): ReactElement {
  const t = useText(homeText);
  const common = useText(commonText);
  // Most guests go on to sign in, so its code is fetched while they read.
  useEffect(() => void import('../account/sign-in').catch(() => undefined), []);
  return (
    <Screen tab title={t('welcome')} eyebrow={common('appName')}>
      <Card kind="hero">
        <Text variant="title" aria-level={2}>
          {t('promise')}
        </Text>
        <Text>{t('promiseBody')}</Text>
        <Button label={t('join')} onPress={() => void ensureMember({ newcomer: true })} />
      </Card>
      <Section title={t('browse')}>
        <Rows>
          <Row
            icon="book-open"
            title={t('content')}
            caption={t('contentCaption')}
            onPress={() => goToTab('Content')}
          />
          <Row
            icon="newspaper"
            title={t('news')}
            caption={t('newsCaption')}
            onPress={() => go('NewsList')}
          />
          <Row
            icon="flask"
            title={t('trials')}
            caption={t('trialsCaption')}
            onPress={() => goToTab('Trials')}
          />
        </Rows>
      </Section>
      <Section title={t('withAccount')}>
        <Rows>
          <Row icon="bell" title={t('reminders')} caption={t('remindersCaption')} />
          <Row icon="chart-line" title={t('patterns')} caption={t('patternsCaption')} />
          <Row icon="comments" title={t('peers')} caption={t('peersCaption')} />
        </Rows>
      </Section>
    </Screen>
  );
}
