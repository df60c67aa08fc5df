import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useSetUp } from '../../../lib/queries/set-up';
import { consoleText } from '../../../locales/console';
import { go } from '../../../navigation/go';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';

/** What a new install still lacks. Each row goes when it is done, and then the list does. */
export function SetUpList(): ReactElement | null {
  const t = useText(consoleText);
  const { data } = useSetUp();
  if (!data) return null;
  const { unimported, hasTrials, uncheckedIntroductions: count, hasNews, hasBackup } = data;
  if (unimported.length + count === 0 && hasTrials && hasNews && hasBackup) return null;
  return (
    <Section title={t('setUp')}>
      <Rows>
        {unimported.map((kind) => (
          <Row
            key={kind}
            icon="file-import"
            title={t(`setUp.${kind}`)}
            caption={t('starterOnly')}
            onPress={() => go('Import', { kind })}
          />
        ))}
        {!hasTrials && (
          <Row
            icon="flask"
            title={t('setUp.trials')}
            caption={t('noTrials')}
            onPress={() => go('Import', { kind: 'trials' })}
          />
        )}
        {count > 0 && (
          <Row
            icon="book-medical"
            title={t('setUp.introductions')}
            caption={t('unchecked', { count })}
            onPress={() => go('IntroductionDesk')}
          />
        )}
        {!hasNews && (
          <Row
            icon="newspaper"
            title={t('setUp.news')}
            caption={t('noNews')}
            onPress={() => go('NewsDesk', { view: 'diseases' })}
          />
        )}
        {!hasBackup && <Row icon="box-archive" title={t('setUp.backup')} caption={t('noBackup')} />}
      </Rows>
    </Section>
  );
}
