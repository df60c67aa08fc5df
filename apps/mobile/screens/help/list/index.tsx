import type { ReactElement } from 'react';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { GUIDE_GROUPS } from '../../../locales/guides';
import { settingsText } from '../../../locales/settings';
import { go } from '../../../navigation/go';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';

export default function HelpScreen(): ReactElement {
  const t = useText(settingsText);
  const language = useLanguage();
  return (
    <Screen title={t('help')}>
      {GUIDE_GROUPS.map((group) => (
        <Section key={group.title.en} title={group.title[language]}>
          <Rows>
            {group.guides.map(({ id, title }) => (
              <Row key={id} title={title[language]} onPress={() => go('Guide', { guideId: id })} />
            ))}
          </Rows>
        </Section>
      ))}
    </Screen>
  );
}
