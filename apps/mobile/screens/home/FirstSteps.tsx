import { isListed } from '@rare/core/rules/symptoms/starters';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { firstSteps, noteFirstSteps } from '../../lib/account/first-steps';
import { useSession } from '../../lib/account/session';
import { toast } from '../../lib/feedback';
import { useLanguage, useText } from '../../lib/i18n/text';
import { newId } from '../../lib/ids';
import { useStarters } from '../../lib/queries/guides';
import { useActivePersonId, useHousehold } from '../../lib/records/people';
import { listRecords, saveRecords } from '../../lib/records/store';
import { useSymptomChoices } from '../../lib/records/symptoms';
import { useRecords } from '../../lib/records/use-records';
import { firstStepText } from '../../locales/first-steps';
import { go, goToTab } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Section } from '../common/basics/layout';
import { Row, Rows } from '../common/basics/Row';

type Step = ComponentProps<typeof Row>;

/** The steps that are left, once that is known. Home's own parts offer a medicine and a visit. */
function useStepsLeft(): Step[] | undefined {
  const t = useText(firstStepText);
  const language = useLanguage();
  const { forOther, taken } = firstSteps.useValue();
  const diseaseId = useSession(({ profile }) => profile?.diseaseIds[0]);
  const people = useHousehold().data?.people;
  const personId = useActivePersonId();
  const symptoms = useSymptomChoices(personId).data?.symptoms;
  const starters = useStarters();
  const cards = useRecords(['emergencyCard'], ['anyEmergencyCard'], () =>
    listRecords('emergencyCard', { limit: 1 }),
  ).data;
  if (!people || !symptoms || !cards || !diseaseId || starters.onTheirWay) return undefined;

  const step = (
    name: 'person' | 'help' | 'peers' | 'card',
    icon: Step['icon'],
    onPress: () => void,
  ): Step => ({
    icon,
    title: t(name),
    caption: t(`${name}Caption`),
    onPress,
  });
  const visit = (name: 'help' | 'peers', icon: Step['icon'], open: () => void): Step | false =>
    !taken.includes(name) &&
    step(name, icon, () => {
      noteFirstSteps({ taken: [...taken, name] });
      open();
    });
  const timer = (name: string): Step => ({
    icon: 'stopwatch',
    title: t('timer'),
    caption: t('timerCaption', { name }),
    async onPress() {
      await saveRecords([{ kind: 'symptom', id: newId(), body: { personId, name, timed: true } }]);
      toast(t('timerAdded'));
    },
  });
  // Until the person is there, a timer or a card would be made for the wrong one.
  const lacksPerson = forOther && people.length === 0;
  const timed = starters.symptoms.find((starter) => starter.timed);
  const steps = [
    lacksPerson && step('person', 'user-plus', () => go('People')),
    !lacksPerson && timed !== undefined && !isListed(symptoms, timed) && timer(timed[language]),
    visit('help', 'hand-holding-heart', () => go('DiseaseFacts', { diseaseId })),
    visit('peers', 'comments', () => goToTab('Community')),
    !lacksPerson &&
      cards.length === 0 &&
      step('card', 'kit-medical', () => go('EditEmergencyCard')),
  ];
  return steps.filter((one) => one !== false);
}

const close = (): void => noteFirstSteps({ open: false });

export function FirstSteps(): ReactElement | null {
  const t = useText(firstStepText);
  const steps = useStepsLeft();
  const isDone = steps?.length === 0;
  useEffect(() => {
    if (isDone) close();
  }, [isDone]);
  if (!steps || isDone) return null;
  return (
    <Section
      title={t('title')}
      aside={<Button small kind="plain" label={t('hide')} onPress={close} />}
    >
      <Rows>
        {steps.map((step) => (
          <Row key={step.title} {...step} />
        ))}
      </Rows>
    </Section>
  );
}
