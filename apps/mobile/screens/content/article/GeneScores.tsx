import type { GeneAssociations, GeneScore } from '@rare/core/contract/articles';
import { useEffect, useState, type ReactElement } from 'react';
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

function Score({ symbol, name, score, known }: GeneScore): ReactElement {
  const t = useText(contentText);
  return (
    <Column gap="xs">
      <Inline spread wrap>
        <Text bold>{symbol}</Text>
        {score === null ? (
          <Text variant="caption">{t(known ? 'noEvidence' : 'unknownGene')}</Text>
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

interface UnavailableProps {
  /** How long the server would only repeat its answer. Null where it never has another. */
  waitSeconds: number | null;
  onRetry(): unknown;
}

function Unavailable({ waitSeconds, onRetry }: UnavailableProps): ReactElement {
  const t = useText(contentText);
  const common = useText(commonText);
  const [waiting, setWaiting] = useState(Boolean(waitSeconds));
  useEffect(() => {
    if (!waitSeconds) return undefined;
    const timer = setTimeout(() => setWaiting(false), waitSeconds * 1000);
    return () => clearTimeout(timer);
  }, [waitSeconds]);
  const canRetry = waitSeconds !== null && !waiting;
  const retry = canRetry ? { label: common('retry'), onPress: onRetry } : undefined;
  return (
    <>
      <Banner message={t('unavailable')} action={retry} />
      {waiting && <Text variant="caption">{t('retryLater')}</Text>}
    </>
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
  const { data, dataUpdatedAt, error, refetch } = useArticleGenes(articleId);
  if (!data?.items.some((item) => item.data)) {
    const waits = data?.items.flatMap(({ retryInSeconds }) => retryInSeconds ?? []) ?? [0];
    const waitSeconds = waits.length > 0 ? Math.min(...waits) : null;
    return (
      <Section title={t('associationScores')}>
        <Text bold>{symbols.join(', ')}</Text>
        {data || error ? (
          <Unavailable key={dataUpdatedAt} waitSeconds={waitSeconds} onRetry={() => refetch()} />
        ) : (
          <Loading />
        )}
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
