import type { DiseaseName } from '@rare/core/contract/diseases';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { communityText } from '../../../locales/community';
import { Chip } from '../../common/forms/Chips';
import { DiseaseSearch } from '../../catalogues/DiseasePicker';
import { Inline, Section } from '../../common/basics/layout';
import { Sheet } from '../../common/overlays/Sheet';

interface Props {
  current?: DiseaseName;
  onChoose(diseaseId: string): void;
}

export function DiseaseChips(props: Props & { diseases: DiseaseName[] }): ReactElement {
  const formats = useFormats();
  const byName = (a: DiseaseName, b: DiseaseName): number =>
    formats.disease(a).localeCompare(formats.disease(b));
  return (
    <Inline wrap>
      {[...props.diseases].sort(byName).map((disease) => (
        <Chip
          key={disease.id}
          label={formats.disease(disease)}
          icon={disease.id === props.current?.id ? 'check' : undefined}
          onPress={() => props.onChoose(disease.id)}
        />
      ))}
    </Inline>
  );
}

/** Names the disease whose feed this is, and opens the member's own and then any other. */
export function DiseaseSwitch({ current, onChoose }: Props): ReactElement {
  const t = useText(communityText);
  const formats = useFormats();
  const member = useMember();
  const [open, setOpen] = useState(false);
  const name = current ? formats.disease(current) : t('disease');
  const choose = (id: string): void => {
    setOpen(false);
    onChoose(id);
  };
  return (
    <>
      <Chip
        opens
        label={name}
        spokenLabel={`${t('disease')}: ${name}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('disease')} onClose={() => setOpen(false)}>
          <DiseaseChips diseases={member?.diseases ?? []} current={current} onChoose={choose} />
          <Section title={t('otherDiseases')}>
            <DiseaseSearch onPick={({ id }) => choose(id)} />
          </Section>
        </Sheet>
      )}
    </>
  );
}
