import type { Survey } from '@rare/core/contract/surveys';
import type { ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { useFormats } from '../../../lib/i18n/format';
import { currentLanguage, useText } from '../../../lib/i18n/text';
import { removeSurvey, takeSurveyStep, type SurveyStep } from '../../../lib/queries/surveys';
import { commonText } from '../../../locales/common';
import { surveysText } from '../../../locales/surveys';
import { go } from '../../../navigation/go';
import { deleteAndGoBack } from '../../frames/endings';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';

/** Each step reaches the members or cannot be undone, so each asks first. */
export async function askAndTake(survey: Survey, step: SurveyStep): Promise<void> {
  const t = surveysText.in(currentLanguage());
  const question = { title: t(step), body: t(`${step}.body`), confirmLabel: t(step) };
  if (!(await confirm({ ...question, destructive: step === 'close' }))) return;
  await takeSurveyStep(survey, step);
  toast(t(`${step}.done`));
}

export function Managing({ survey }: { survey: Survey }): ReactElement | null {
  const t = useText(surveysText);
  const common = useText(commonText);
  const formats = useFormats();
  const { id: surveyId, status, managing } = survey;
  if (!managing) return null;
  const open = status === 'open';
  const closed = status === 'closed';
  const stepOf = (step: SurveyStep) => ({
    title: t(step),
    onPress: () => askAndTake(survey, step),
  });
  const reminded =
    managing.remindedAt && t('lastReminded', { when: formats.dayAndTime(managing.remindedAt) });
  return (
    <Section title={t('manage')}>
      <Rows>
        {open && <Row icon="bell" caption={reminded} {...stepOf('remind')} />}
        {closed && !survey.resultsPublished && (
          <Row icon="bullhorn" {...stepOf('publishResults')} />
        )}
        {closed ? (
          <Row
            icon="repeat"
            title={t('nextRound')}
            caption={t('nextRoundHint')}
            onPress={() => go('CopySurvey', { surveyId, as: 'round' })}
          />
        ) : (
          <Row icon="pen" title={t('edit')} onPress={() => go('EditSurvey', { surveyId })} />
        )}
        <Row icon="clone" title={t('duplicate')} onPress={() => go('CopySurvey', { surveyId })} />
        {open && <Row destructive icon="lock" {...stepOf('close')} />}
        {!managing.frozen && (
          <Row
            destructive
            icon="trash"
            title={common('delete')}
            onPress={() =>
              deleteAndGoBack({ title: t('deleteTitle') }, () => removeSurvey(surveyId))
            }
          />
        )}
      </Rows>
    </Section>
  );
}
