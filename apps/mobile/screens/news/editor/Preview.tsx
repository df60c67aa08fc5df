import { language as languages } from '@rare/core/contract/fields';
import { textsOf } from '@rare/core/contract/news-content';
import type { DiseaseName } from '@rare/core/contract/diseases';
import type { DeskSummary } from '@rare/core/contract/news-desk';
import { useState, type ReactElement } from 'react';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { WIDTH } from '../../../lib/theme/tokens';
import { newsDeskText } from '../../../locales/news-desk';
import { Chips } from '../../common/forms/Chips';
import { Column } from '../../common/basics/layout';
import { SummaryText } from '../SummaryText';

type Props = Pick<DeskSummary, 'content'> & { diseases: DiseaseName[] } & Partial<
    Pick<DeskSummary, 'publishedAt' | 'corrections' | 'retraction'>
  >;

/** Content as a reader of either language would see it. */
export function Preview(props: Props): ReactElement {
  const { content, diseases, publishedAt = null, corrections = [], retraction = null } = props;
  const t = useText(newsDeskText);
  const [language, setLanguage] = useState(useLanguage());
  const texts = textsOf(content);
  return (
    <Column style={{ width: '100%', maxWidth: WIDTH.column, alignSelf: 'center' }}>
      <Chips
        hideLabel
        label={t('previewLanguage')}
        options={languages.options.map((value) => ({ value, label: t(value) }))}
        value={language}
        onChange={setLanguage}
      />
      <SummaryText
        language={language}
        summary={{ ...content, texts, diseases, publishedAt, corrections, retraction }}
      />
    </Column>
  );
}
