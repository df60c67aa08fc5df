import { onboardingInput } from '@rare/core/contract/account';
import type { DiseaseName } from '@rare/core/contract/diseases';
import { person } from '@rare/core/contract/records/people';
import { useState, type ReactElement } from 'react';
import { beginFirstSteps } from '../../../lib/account/first-steps';
import { signOut } from '../../../lib/account/sign-out';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { onboard } from '../../../lib/queries/settings';
import { accountText } from '../../../locales/account';
import { commonText } from '../../../locales/common';
import { Button } from '../../common/basics/Button';
import { DiseasePicker } from '../../catalogues/DiseasePicker';
import { FormScreen } from '../../frames/FormScreen';
import { Column } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Chips } from '../../common/forms/Chips';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { ConsentTerms } from '../ConsentTerms';
import { NicknameField } from '../fields';

const { consent } = onboardingInput.shape;

/** Consent, whose diseases and which, and a nickname. Nothing about health is sent before the last step. */
export function Onboarding({ accountId }: { accountId: string }): ReactElement {
  const t = useText(accountText);
  const common = useText(commonText);
  const [step, setStep] = useState(1);
  const agreement = useForm({
    schema: onboardingInput.pick({ consent: true }).extend({ ofAge: consent }),
    initialValues: { consent: false, ofAge: false },
    onSubmit: async () => setStep(2),
  });
  const choice = useForm({
    schema: onboardingInput
      .pick({ diseaseIds: true })
      .extend({ personName: person.shape.name.optional() }),
    initialValues: { forOther: false, personName: '', diseases: [] as DiseaseName[] },
    toInput: ({ forOther, personName, diseases }) => ({
      personName: forOther ? personName : undefined,
      diseaseIds: diseases.map(({ id }) => id),
    }),
    onSubmit: async () => setStep(3),
  });
  const naming = useForm({
    schema: onboardingInput,
    initialValues: { nickname: '' },
    toInput: ({ nickname }) => ({
      nickname,
      consent: agreement.values.consent,
      diseaseIds: choice.values.diseases.map(({ id }) => id),
    }),
    async onSubmit(input) {
      await onboard(input);
      await beginFirstSteps(choice.values.forOther ? choice.values.personName : undefined);
    },
  });
  const frame = {
    eyebrow: t('step', { step }),
    submitLabel: common('next'),
    onBack: step > 1 ? () => setStep(step - 1) : undefined,
  };

  if (step === 1) {
    return (
      <FormScreen key={step} {...frame} form={agreement} title={t('consentTitle')}>
        <ConsentTerms />
        <Column gap="none">
          <Toggle kind="checkbox" label={t('consent')} {...agreement.field('consent')} />
          <Toggle
            kind="checkbox"
            label={t('ofAge')}
            caption={t('ofAgeHint')}
            {...agreement.field('ofAge')}
          />
        </Column>
        <Button kind="plain" label={t('notNow')} onPress={() => signOut(accountId)} />
      </FormScreen>
    );
  }
  if (step === 2) {
    return (
      <FormScreen key={step} {...frame} form={choice} title={t('diseasesTitle')}>
        <Chips
          label={t('forWhom')}
          options={[
            { value: false, label: t('forMe') },
            { value: true, label: t('forOther') },
          ]}
          {...choice.field('forOther')}
        />
        {choice.values.forOther && (
          <TextField
            label={t('personName')}
            hint={t('personNameHint')}
            {...choice.field('personName')}
          />
        )}
        <Text>{t('diseasesBody')}</Text>
        <DiseasePicker
          inline
          hideLabel
          label={t('diseases')}
          {...choice.field('diseases')}
          error={choice.errorAt('diseaseIds')}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      key={step}
      {...frame}
      form={naming}
      title={t('nicknameTitle')}
      submitLabel={t('finish')}
    >
      <NicknameField onSubmitEditing={naming.submit} {...naming.field('nickname')} />
    </FormScreen>
  );
}
