import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { commonText } from '../../../locales/common';
import { Column, Inline } from '../../common/layout';
import { Screen } from '../../common/Screen';
import { LinkRows, type Link } from '../LinkRows';

const PUBLISHING: Link[] = [
  ['newsDesk', 'newspaper', 'NewsDesk'],
  ['articleDesk', 'book-open', 'ArticleDesk'],
  ['trialDesk', 'flask', 'TrialDesk'],
  ['diseaseDesk', 'dna', 'DiseaseDesk'],
];
const COMMUNITY: Link[] = [
  ['reportQueue', 'flag', 'ReportQueue'],
  ['moderationLog', 'list-check', 'ModerationLog'],
  ['associationRequests', 'people-group', 'AssociationRequests'],
];

/** Side by side where there is room. */
const HALF = { flexGrow: 1, flexShrink: 1, flexBasis: 320 };

export default function ConsoleScreen(): ReactElement {
  const t = useText(commonText);
  return (
    <Screen wide title={t('console')}>
      <Inline wrap gap="md" align="flex-start">
        <Column style={HALF}>
          <LinkRows title="publishing" links={PUBLISHING} />
        </Column>
        <Column style={HALF}>
          <LinkRows title="community" links={COMMUNITY} />
        </Column>
      </Inline>
    </Screen>
  );
}
