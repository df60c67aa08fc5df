import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { openWebLink } from '../../../lib/links';
import { diseaseGuideText } from '../../../locales/disease-guide';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';

const HELPLINE = 'https://helpline.kdca.go.kr/cdchelp/';

/** Rates, limits and the diseases covered change from year to year, so it states none of them. */
export function PublicHelp(): ReactElement {
  const t = useText(diseaseGuideText);
  return (
    <Section title={t('help')}>
      <Rows>
        <Row icon="file-lines" title={t('copay')} caption={t('copayBody')} />
        <Row icon="hand-holding-heart" title={t('costs')} caption={t('costsBody')} />
        <Row
          icon="arrow-up-right-from-square"
          title={t('helpline')}
          caption={t('helplineBody')}
          onPress={() => openWebLink(HELPLINE)}
        />
      </Rows>
    </Section>
  );
}
