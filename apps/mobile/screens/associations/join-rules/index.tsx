import type { Association } from '@rare/core/contract/associations';
import { joinRulesInput, type JoinRules } from '@rare/core/contract/joining';
import type { ReactElement } from 'react';
import { editing } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { refetchAssociation } from '../../../lib/queries/associations';
import { setJoinRules } from '../../../lib/queries/joining';
import { admissionText } from '../../../locales/admission';
import { Banner } from '../../common/basics/Banner';
import { Rows } from '../../common/basics/Row';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { KeeperGate } from '../gates';

const valuesOf = ({ approvesJoins, joinQuestion }: JoinRules) => ({
  approvesJoins,
  joinQuestion: joinQuestion ?? '',
});

function RulesForm({ association }: { association: Association }): ReactElement {
  const t = useText(admissionText);
  const refetch = async (): Promise<JoinRules> => (await refetchAssociation(association)).joining;
  const form = useForm({
    schema: joinRulesInput,
    ...editing(association.joining, valuesOf, refetch),
    describe: { approvesJoins: t('byApproval'), joinQuestion: t('question') },
    draft: `join-rules:${association.id}`,
    async onSubmit(input, _values, { version }) {
      await setJoinRules(association.id, { ...input, version });
      savedAndGoBack();
    },
  });
  const { approvesJoins } = form.values;
  return (
    <FormScreen title={t('rules')} form={form}>
      <Rows>
        <Toggle
          kind="radio"
          label={t('atOnce')}
          caption={t('atOnceHint')}
          value={!approvesJoins}
          onChange={() => form.set({ approvesJoins: false })}
        />
        <Toggle
          kind="radio"
          label={t('byApproval')}
          caption={t('byApprovalHint')}
          value={approvesJoins}
          onChange={() => form.set({ approvesJoins: true })}
        />
      </Rows>
      {(approvesJoins || form.errorAt('joinQuestion') !== undefined) && (
        <TextField
          optional
          multiline
          label={t('question')}
          hint={t('questionHint')}
          placeholder={t('questionExample')}
          {...form.field('joinQuestion')}
        />
      )}
      {!approvesJoins && association.joining.approvesJoins && (
        <Banner kind="warning" message={t('admitsWaiting')} />
      )}
    </FormScreen>
  );
}

export default function JoinRulesScreen(props: { associationId: string }): ReactElement {
  return (
    <KeeperGate title={useText(admissionText)('rules')} {...props}>
      {(association) => <RulesForm association={association} />}
    </KeeperGate>
  );
}
