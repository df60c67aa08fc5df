import { emergencyCard, type EmergencyCard } from '@rare/core/contract/records/emergency';
import type { ReactElement } from 'react';
import { useSession } from '../../../lib/account/session';
import { useForm } from '../../../lib/forms/use-form';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { loadEmergencyCard, saveEmergencyCard } from '../../../lib/records/emergency';
import { useActivePersonId, usePersonName } from '../../../lib/records/people';
import { useRecords } from '../../../lib/records/use-records';
import { emergencyText } from '../../../locales/emergency';
import { HospitalField } from '../../catalogues/HospitalField';
import { Chip } from '../../common/forms/Chips';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { Inline } from '../../common/basics/layout';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { Screen } from '../../frames/Screen';
import { Empty } from '../../common/loading/states';
import { useOnTheirWay } from '../../records/parts/NoRecords';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';

type Name = Exclude<keyof EmergencyCard, 'personId'>;

const NAMES = Object.keys(emergencyCard.omit({ personId: true }).shape) as Name[];

function byField(valueOf: (name: Name) => string): Record<Name, string> {
  return Object.fromEntries(NAMES.map((name) => [name, valueOf(name)])) as Record<Name, string>;
}

interface FormProps {
  personId: string | null;
  card: EmergencyCard | null;
}

function CardForm({ personId, card }: FormProps): ReactElement {
  const t = useText(emergencyText);
  const formats = useFormats();
  const whose = usePersonName(personId);
  const diseases = useSession(({ profile }) => profile?.diseases) ?? [];
  const form = useForm({
    schema: emergencyCard,
    draft: `emergency:${personId}`,
    stored: byField((name) => card?.[name] ?? ''),
    describe: byField((name) => t(name)),
    toInput: (values) => ({ ...values, personId }),
    async onSubmit(body) {
      await saveEmergencyCard(card ?? emergencyCard.parse({ personId }), body);
      savedAndGoBack();
    },
  });
  const bind = (name: Name) => ({ label: t(name), ...form.field(name) });
  // Offered and never assumed: the account's disease may be that of someone in the member's care.
  const { diagnosis } = form.values;
  const offered = diseases.map(formats.disease).filter((name) => !diagnosis.includes(name));

  return (
    <FormScreen form={form} title={t('edit')} eyebrow={whose}>
      <TextField {...bind('fullName')} />
      <TextField {...bind('diagnosis')} />
      {offered.length > 0 && (
        <Inline wrap>
          {offered.map((name) => (
            <Chip
              key={name}
              icon="plus"
              label={name}
              spokenLabel={t('useDisease', { name })}
              onPress={() => form.set({ diagnosis: diagnosis ? `${diagnosis}, ${name}` : name })}
            />
          ))}
        </Inline>
      )}
      <TextField multiline {...bind('allergies')} />
      <TextField multiline hint={t('cautionsHint')} {...bind('cautions')} />
      <TextField placeholder={t('contactNameHint')} {...bind('contactName')} />
      <TextField inputMode="tel" {...bind('contactPhone')} />
      <HospitalField {...bind('hospital')} />
      <TextField inputMode="tel" {...bind('hospitalPhone')} />
      <Text variant="caption">{t('medicinesHint')}</Text>
    </FormScreen>
  );
}

export default function EmergencyFormScreen(): ReactElement {
  const t = useText(emergencyText);
  const personId = useActivePersonId();
  const query = useRecords(['emergencyCard'], ['card', personId], () =>
    loadEmergencyCard(personId),
  );
  const onTheirWay = useOnTheirWay();
  if (onTheirWay && !query.data)
    return (
      <Screen title={t('edit')}>
        <Empty {...onTheirWay} />
      </Screen>
    );
  return (
    <LoadedScreen query={query} title={t('edit')}>
      {(card) => <CardForm key={personId} personId={personId} card={card} />}
    </LoadedScreen>
  );
}
