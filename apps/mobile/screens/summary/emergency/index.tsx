import { dayOf } from '@rare/core/rules/local-time';
import { OFFERED_MEASUREMENTS } from '@rare/core/rules/measurements/offered';
import type { ReactElement } from 'react';
import { useNow } from '../../../lib/clock';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { wordValue } from '../../../lib/i18n/measurements';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { dial } from '../../../lib/links';
import { loadEmergencyCard, loadMedicinesInUse } from '../../../lib/records/emergency';
import { latestMeasurement, type LocalMeasurement } from '../../../lib/records/measurements';
import { useActivePersonId, usePersonName } from '../../../lib/records/people';
import { MEDICATION_KINDS } from '../../../lib/records/regimens';
import type { Local } from '../../../lib/records/rows';
import { useRecords } from '../../../lib/records/use-records';
import { wordLastTaken, wordRegimen } from '../../../lib/summary/words';
import { makeStyles } from '../../../lib/theme/theme';
import { emergencyText } from '../../../locales/emergency';
import { go } from '../../../navigation/go';
import { ActivePerson } from '../../records/parts/ActivePerson';
import { Button, IconButton } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Column, Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { NoRecords, useOnTheirWay } from '../../records/parts/NoRecords';
import { ReviewBanner } from '../../records/parts/ReviewBanner';
import { SyncMark } from '../../records/parts/SyncMark';
import { Text } from '../../common/basics/Text';

/** An empty field says so: to a paramedic, a missing line could read as "none". */
function Fact({ label, value }: { label: string; value: string | null }): ReactElement {
  const t = useText(emergencyText);
  return (
    <Column gap="none" accessible>
      <Text variant="caption">{label}</Text>
      <Text selectable bold={value !== null} variant={value === null ? 'body' : 'figure'}>
        {value ?? t('notGiven')}
      </Text>
    </Column>
  );
}

function Contact(props: {
  label: string;
  name: string | null;
  number: string | null;
}): ReactElement | null {
  const t = useText(emergencyText);
  const { label, name, number } = props;
  if (name === null && number === null) return null;
  return (
    <Card>
      {name === null ? <Text variant="caption">{label}</Text> : <Fact label={label} value={name} />}
      {number !== null && (
        <Button
          icon="phone"
          label={number}
          spokenLabel={t('call', { number })}
          onPress={() => dial(number)}
        />
      )}
    </Card>
  );
}

/** Emergency doses go by weight, and a child's is soon out of date. */
function Weight({ weight }: { weight: LocalMeasurement }): ReactElement {
  const label = useText(emergencyText)('weight', { date: useFormats().fullDate(weight.at) });
  return <Fact label={label} value={wordValue(weight)} />;
}

function Facts(props: {
  card: Local<'emergencyCard'>;
  weight: LocalMeasurement | null;
  whose?: string;
}): ReactElement {
  const { card, weight, whose } = props;
  const t = useText(emergencyText);
  const styles = useStyles();
  const name = card.fullName ?? whose;
  return (
    <>
      <Card kind="hero">
        {name !== undefined && (
          <Text variant="title" aria-level={2}>
            {name}
          </Text>
        )}
        <Fact label={t('diagnosis')} value={card.diagnosis} />
        {weight && <Weight weight={weight} />}
      </Card>
      <Card style={styles.warnings}>
        <Fact label={t('allergies')} value={card.allergies} />
        <Fact label={t('cautions')} value={card.cautions} />
      </Card>
      <Contact label={t('contactName')} name={card.contactName} number={card.contactPhone} />
    </>
  );
}

export default function EmergencyCardScreen(): ReactElement {
  const t = useText(emergencyText);
  const formats = useFormats();
  const language = useLanguage();
  const personId = useActivePersonId();
  const today = dayOf(useNow());
  const whose = usePersonName(personId);
  const query = useRecords(
    ['emergencyCard', 'measurement', ...MEDICATION_KINDS],
    ['emergency', personId, today],
    async () => ({
      card: await loadEmergencyCard(personId),
      weight: await latestMeasurement(personId, OFFERED_MEASUREMENTS.weight.en),
      medicines: await loadMedicinesInUse(personId, today),
    }),
  );
  const onTheirWay = useOnTheirWay();
  const edit = (): void => go('EditEmergencyCard');

  return (
    <Screen title={t('title')} actions={<IconButton icon="pen" label={t('edit')} onPress={edit} />}>
      <ActivePerson />
      <Loaded query={query}>
        {({ card, weight, medicines }) => (
          <>
            {card && <ReviewBanner id={card.id} />}
            {card ? (
              <Facts {...{ card, weight, whose }} />
            ) : (
              <NoRecords
                icon="kit-medical"
                title={t('none')}
                body={t('noneBody')}
                action={{ label: t('fill'), onPress: edit }}
              />
            )}
            {!card && weight && (
              <Card>
                <Weight weight={weight} />
              </Card>
            )}
            <Section title={t('medicines')}>
              <Rows>
                {medicines.map((regimen) => (
                  <Row
                    key={regimen.medication.id}
                    icon="pills"
                    title={regimen.medication.name}
                    caption={dotted(
                      wordRegimen(regimen, today, language),
                      wordLastTaken(regimen, today, language),
                    )}
                  />
                ))}
                {medicines.length === 0 && <Row title={onTheirWay?.title ?? t('noMedicines')} />}
              </Rows>
            </Section>
            {card && (
              <>
                <Contact label={t('hospital')} name={card.hospital} number={card.hospitalPhone} />
                <Text variant="caption">
                  {t('updated', { date: formats.fullDate(card.updatedAt) })}
                </Text>
                <SyncMark record={card} />
              </>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  warnings: { backgroundColor: colors.dangerSurface, borderColor: colors.danger },
}));
