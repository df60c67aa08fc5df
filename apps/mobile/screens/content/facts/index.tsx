import type { DiseaseFacts, DiseaseName } from '@rare/core/contract/diseases';
import type { ReactElement } from 'react';
import { useFormats } from '../../../lib/i18n/format';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { openWebLink } from '../../../lib/links';
import { useDiseaseFacts } from '../../../lib/queries/diseases';
import { commonText } from '../../../locales/common';
import { contentText } from '../../../locales/content';
import { diseaseGuideText } from '../../../locales/disease-guide';
import { go, goToTab, push } from '../../../navigation/go';
import { TAB_ICONS } from '../../../navigation/tabs';
import { Banner } from '../../common/basics/Banner';
import { Card } from '../../common/basics/Card';
import { Column, Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { Text } from '../../common/basics/Text';
import { Introduction } from './Introduction';
import { PublicHelp } from './PublicHelp';

const NAMES_SHOWN = 6;
const LINKED_TABS = ['Community', 'Associations', 'Trials'] as const;

function Fact({ label, values }: { label: string; values: string[] }): ReactElement | null {
  if (values.length === 0) return null;
  return (
    <Column gap="none">
      <Text variant="caption">{label}</Text>
      <Text selectable>{values.join('\n')}</Text>
    </Column>
  );
}

function NamesAndCodes({ facts }: { facts: DiseaseFacts }): ReactElement | null {
  const t = useText(contentText);
  const guide = useText(diseaseGuideText);
  const korean = useLanguage() === 'ko';
  const names = [...facts.aliases, ...facts.synonyms];
  const isOwn = (alias: string): boolean => /[가-힣]/.test(alias) === korean;
  const ownFirst = [...names.filter(isOwn), ...names.filter((alias) => !isOwn(alias))];
  const codes = [
    ...(facts.orphaCode ? [`ORPHA:${facts.orphaCode}`] : []),
    ...(facts.efoId ? [facts.efoId.replace('_', ':')] : []),
    ...facts.codes,
  ];
  if (names.length + facts.genes.length + codes.length === 0) return null;
  return (
    <Section title={guide('namesAndCodes')}>
      <Card>
        <Fact label={t('alsoKnownAs')} values={ownFirst.slice(0, NAMES_SHOWN)} />
        <Fact
          label={t('mainGenes')}
          values={facts.genes.length > 0 ? [facts.genes.join(', ')] : []}
        />
        <Fact label={t('codes')} values={codes} />
      </Card>
    </Section>
  );
}

function Relatives({
  title,
  diseases,
}: {
  title: string;
  diseases: DiseaseName[];
}): ReactElement | null {
  const formats = useFormats();
  if (diseases.length === 0) return null;
  return (
    <Section title={title}>
      <Rows>
        {diseases.map((disease) => (
          <Row
            key={disease.id}
            title={formats.disease(disease)}
            onPress={() => push('DiseaseFacts', { diseaseId: disease.id })}
          />
        ))}
      </Rows>
    </Section>
  );
}

function Links({ facts: { id: diseaseId, orphaCode } }: { facts: DiseaseFacts }): ReactElement {
  const t = useText(contentText);
  const common = useText(commonText);
  return (
    <Section title={t('explore')}>
      <Rows>
        <Row
          icon="book-open"
          title={t('articles')}
          onPress={() => goToTab('Content', { diseaseId })}
        />
        <Row icon="newspaper" title={t('news')} onPress={() => go('NewsList', { diseaseId })} />
        {LINKED_TABS.map((tab) => (
          <Row
            key={tab}
            icon={TAB_ICONS[tab]}
            title={common(tab)}
            onPress={() => goToTab(tab, { diseaseId })}
          />
        ))}
        {orphaCode !== null && (
          <Row
            icon="arrow-up-right-from-square"
            title={t('orphanet')}
            caption={t('opensOutside')}
            onPress={() => openWebLink(`https://www.orpha.net/en/disease/detail/${orphaCode}`)}
          />
        )}
      </Rows>
    </Section>
  );
}

export default function DiseaseFactsScreen({ diseaseId }: { diseaseId: string }): ReactElement {
  const t = useText(contentText);
  return (
    <Screen title={t('facts')}>
      <Loaded query={useDiseaseFacts(diseaseId)}>
        {(facts) => (
          <>
            <Introduction disease={facts} />
            <PublicHelp />
            <Links facts={facts} />
            <Relatives title={t('parent')} diseases={facts.parent ? [facts.parent] : []} />
            <Relatives title={t('subtypes')} diseases={facts.subtypes} />
            <NamesAndCodes facts={facts} />
            <Banner
              message={t('factsNote')}
              action={{ label: t('sources'), onPress: () => go('Sources') }}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
