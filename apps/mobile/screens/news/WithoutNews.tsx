import type { NewsCoverage } from '@rare/core/contract/news';
import type { ReactElement } from 'react';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { setRequested, useCoverage } from '../../lib/queries/news';
import { newsText } from '../../locales/news';
import { ensureMember } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Card } from '../common/basics/Card';
import { Column } from '../common/basics/layout';
import { Text } from '../common/basics/Text';

function NoSummaries({ disease, covered, requested }: NewsCoverage): ReactElement {
  const t = useText(newsText);
  const formats = useFormats();
  const name = formats.disease(disease);
  const toggle = async (): Promise<void> => {
    if (await ensureMember()) await setRequested(disease.id, !requested);
  };
  return (
    <Card>
      <Column gap="none">
        <Text variant="caption">{name}</Text>
        <Text bold>{t('noSummaries')}</Text>
        {!covered && requested && <Text variant="caption">{t('asked')}</Text>}
      </Column>
      {!covered && (
        <Button
          small
          kind={requested ? 'plain' : 'outline'}
          label={t(requested ? 'unask' : 'ask')}
          spokenLabel={requested ? undefined : t('askFor', { name })}
          onPress={toggle}
        />
      )}
    </Card>
  );
}

interface Props {
  diseaseIds: string[];
  /** None of them has a summary, so those with news enabled are shown too. */
  allEmpty: boolean;
}

/** Says which of these diseases have no summaries, and lets the member ask for some. */
export function WithoutNews({ diseaseIds, allEmpty }: Props): ReactElement[] {
  return useCoverage(diseaseIds)
    .filter(({ covered }) => allEmpty || !covered)
    .map((coverage) => <NoSummaries key={coverage.disease.id} {...coverage} />);
}
