import type { GeneAssociations, GeneScore } from '@rare/core/contract/articles';
import type { ReactElement } from 'react';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useArticleGenes } from '../../../lib/queries/articles';
import { commonText } from '../../../locales/common';
import { contentText } from '../../../locales/content';
import { Banner } from '../../common/basics/Banner';
import { Card, Meter } from '../../common/basics/Card';
import { Column, Inline, Section } from '../../common/basics/layout';
import { Loading } from '../../common/loading/states';
import { Text } from '../../common/basics/Text';

function Score({ symbol, name, score }: GeneScore): ReactElement {
  const t = useText(contentText);
  return (
    <Column gap="xs">
      <Inline spread wrap>
        <Text bold>{symbol}</Text>
        {score === null ? (
          <Text variant="caption">{t('noEvidence')}</Text>
        ) : (
          <Text bold>{score < 0.01 ? '< 0.01' : score.toFixed(2)}</Text>
        )}
      </Inline>
      {score !== null && <Meter share={score} label={t('scoreOf', { gene: symbol })} />}
      {name !== null && <Text variant="caption">{name}</Text>}
    </Column>
  );
}

function Associations({ disease, data }: GeneAssociations): ReactElement {
  const t = useText(contentText);
  const formats = useFormats();
  const date = data && formats.fullDate(data.fetchedAt);
  return (
    <Card>
      <Text bold tone="accent">
        {formats.disease(disease)}
      </Text>
      {data?.scores.map((score) => (
        <Score key={score.symbol} {...score} />
      ))}
      {date !== null && data?.stale && <Banner kind="warning" message={t('stale', { date })} />}
      <Text variant="caption">{date === null ? t('unavailable') : t('fetchedOn', { date })}</Text>
    </Card>
  );
}

/** Loads apart from the article, which so never waits for the provider. */
export function GeneScores({
  articleId,
  symbols,
}: {
  articleId: string;
  symbols: string[];
}): ReactElement {
  const t = useText(contentText);
  const common = useText(commonText);
  const { data, error, refetch } = useArticleGenes(articleId);
  if (!data?.items.some((item) => item.data)) {
    const retry = { label: common('retry'), onPress: () => refetch() };
    return (
      <Section title={t('associationScores')}>
        <Text bold>{symbols.join(', ')}</Text>
        {data || error ? <Banner message={t('unavailable')} action={retry} /> : <Loading />}
      </Section>
    );
  }
  return (
    <Section title={t('associationScores')}>
      <Text variant="caption">{t('scoreMeaning')}</Text>
      {data.items.map((item) => (
        <Associations key={item.disease.id} {...item} />
      ))}
    </Section>
  );
}
