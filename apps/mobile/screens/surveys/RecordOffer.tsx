import type { Question } from '@rare/core/contract/survey-questions';
import { measurementName } from '@rare/core/rules/measurements/offered';
import { wordAnswerValue } from '@rare/core/rules/surveys/survey-report';
import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useLanguage, useText } from '../../lib/i18n/text';
import { useActivePersonId, usePersonOptions } from '../../lib/records/people';
import { useOwnFigure, type OwnFigure } from '../../lib/records/survey-figures';
import { useFirstSync } from '../../lib/sync/status';
import { surveysText } from '../../locales/surveys';
import { Button } from '../common/basics/Button';
import { Card } from '../common/basics/Card';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { Select } from '../common/forms/Select';
import { Loaded } from '../common/loading/states';

interface Props {
  question: Question;
  onUse(value: number): void;
}

function Figure({ question, figure, onUse }: Props & { figure: OwnFigure }): ReactElement {
  const t = useText(surveysText);
  const formats = useFormats();
  const language = useLanguage();
  const { value, range, measurement, symptoms } = figure;
  if (value === null) {
    const reading = measurement && `${measurement.value} ${measurement.unit ?? ''}`.trim();
    if (reading) return <Text>{t('figureUnusable', { reading })}</Text>;
    return <Text>{t(symptoms?.length ? 'chooseSymptom' : 'noFigure')}</Text>;
  }
  const source = measurement
    ? dotted(measurementName(measurement.name, language), formats.fullDate(measurement.at))
    : range && t('loggedIn', { span: formats.span(range.from, range.to) });
  return (
    <>
      <Column gap="none">
        <Text variant="figure" bold>
          {wordAnswerValue(question, value, language)}
        </Text>
        <Text variant="caption">{source}</Text>
      </Column>
      <Button kind="outline" label={t('useFigure')} onPress={() => onUse(value)} />
      <Text variant="caption">{t('figureStays')}</Text>
    </>
  );
}

/** A figure from the member's own records. It becomes their answer only if they take it. */
export function RecordOffer({ question, onUse }: Props): ReactElement {
  const t = useText(surveysText);
  const people = usePersonOptions();
  const activeId = useActivePersonId();
  const [chosen, setChosen] = useState<{ personId: string | null; symptomId?: string }>();
  const { personId, symptomId } = chosen ?? { personId: activeId };
  const query = useOwnFigure(question, personId, symptomId);
  const symptoms = (query.data?.symptoms ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const arriving = useFirstSync();
  return (
    <Card>
      <Text bold>{t('fromRecords')}</Text>
      {people.length + symptoms.length > 0 && (
        <Inline wrap>
          {people.length > 0 && (
            <Select
              label={t('whose')}
              options={people}
              value={personId}
              onChange={(id) => setChosen({ personId: id })}
            />
          )}
          {symptoms.length > 0 && (
            <Select<string | undefined>
              label={t('symptom')}
              options={symptoms}
              value={query.data?.symptomId}
              onChange={(id) => setChosen({ personId, symptomId: id })}
            />
          )}
        </Inline>
      )}
      {arriving ? (
        <Text>{t('recordsArriving')}</Text>
      ) : (
        <Loaded query={query}>{(figure) => <Figure {...{ question, figure, onUse }} />}</Loaded>
      )}
    </Card>
  );
}
