import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { commonText } from '../../../locales/common';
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

export default function ConsoleScreen(): ReactElement {
  const t = useText(commonText);
  return (
    <Screen wide title={t('console')}>
      <LinkRows title="publishing" links={PUBLISHING} />
      <LinkRows title="community" links={COMMUNITY} />
    </Screen>
  );
}
