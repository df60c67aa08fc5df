import { importKind } from '@rare/core/contract/imports';
import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import type { ListResult } from '../../../lib/queries/api-query';
import { useWaitingRequests } from '../../../lib/queries/associations';
import { useReportQueue } from '../../../lib/queries/moderation';
import { useLeads } from '../../../lib/queries/news-desk';
import { useUnansweredQuestions } from '../../../lib/queries/posts';
import { commonText } from '../../../locales/common';
import { consoleText } from '../../../locales/console';
import { go } from '../../../navigation/go';
import { Pill } from '../../common/basics/Card';
import { Chip } from '../../common/forms/Chips';
import { Column, Inline, Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { SetUpList } from './SetUpList';

const ICONS = {
  NewsDesk: 'newspaper',
  ArticleDesk: 'book-open',
  IntroductionDesk: 'book-medical',
  TrialDesk: 'flask',
  DiseaseDesk: 'dna',
  ReportQueue: 'flag',
  UnansweredQuestions: 'circle-question',
  AssociationRequests: 'people-group',
  ModerationLog: 'list-check',
} as const;

/** Side by side where there is room. */
const HALF = { flexGrow: 1, flexShrink: 1, flexBasis: 320 };

function Desk({
  name,
  queue,
}: {
  name: keyof typeof ICONS;
  queue?: ListResult<unknown>;
}): ReactElement {
  const t = useText(consoleText);
  const count = queue?.data?.length ?? 0;
  const waiting =
    count > 0 ? t('waiting', { figure: `${count}${queue?.hasNextPage ? '+' : ''}` }) : undefined;
  return (
    <Row
      icon={ICONS[name]}
      title={t(name)}
      caption={t(`about.${name}`)}
      marks={waiting && <Pill bare icon="hourglass-half" tone="warning" label={waiting} />}
      spokenMarks={waiting}
      onPress={() => go(name)}
    />
  );
}

export default function ConsoleScreen(): ReactElement {
  const t = useText(consoleText);
  const common = useText(commonText);
  const leads = useLeads('new');
  const reports = useReportQueue();
  const unanswered = useUnansweredQuestions();
  const requests = useWaitingRequests();
  return (
    <Screen wide title={common('console')}>
      <SetUpList />
      <Inline wrap gap="md" align="flex-start">
        <Column style={HALF}>
          <Section title={t('community')}>
            <Rows>
              <Desk name="ReportQueue" queue={reports} />
              <Desk name="UnansweredQuestions" queue={unanswered} />
              <Desk name="AssociationRequests" queue={requests} />
              <Desk name="ModerationLog" />
            </Rows>
          </Section>
        </Column>
        <Column style={HALF}>
          <Section title={t('publishing')}>
            <Rows>
              <Desk name="NewsDesk" queue={leads} />
              <Desk name="ArticleDesk" />
              <Desk name="IntroductionDesk" />
              <Desk name="TrialDesk" />
              <Desk name="DiseaseDesk" />
            </Rows>
          </Section>
        </Column>
      </Inline>
      <Section title={t('importing')}>
        <Inline wrap>
          {importKind.options.map((kind) => (
            <Chip
              key={kind}
              icon="file-import"
              label={t(kind)}
              spokenLabel={`${t('importing')}: ${t(kind)}`}
              onPress={() => go('Import', { kind })}
            />
          ))}
        </Inline>
      </Section>
    </Screen>
  );
}
