import type { DiseaseName } from '@rare/core/contract/diseases';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { communityText } from '../../../locales/community';
import { Chip } from '../../common/forms/Chips';
import { DiseaseSearch } from '../../catalogues/DiseasePicker';
import { Inline, Section } from '../../common/basics/layout';
import { Icon } from '../../common/basics/Icon';
import { Row, Rows } from '../../common/basics/Row';
import { Touch } from '../../common/basics/Touch';
import { Sheet } from '../../common/overlays/Sheet';
import { Eyebrow } from '../../frames/Header';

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

export function SharedBoardRow({ onPress }: { onPress(): void }): ReactElement {
  const t = useText(communityText);
  return (
    <Rows>
      <Row
        icon="earth-asia"
        title={t('sharedBoard')}
        caption={t('sharedBoardIs')}
        onPress={onPress}
      />
    </Rows>
  );
}

/** It takes an eyebrow's room, and its target reaches over the title and the space above. */
const EYEBROW = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'flex-start',
  gap: 6,
  paddingVertical: 14,
  marginVertical: -14,
  zIndex: 1,
} as const;

interface SwitchProps extends Props {
  shared: boolean;
  onShared(): void;
}

/** Names the feed, and opens the member's diseases, the shared board and then any other disease. */
export function DiseaseSwitch({
  shared,
  current: disease,
  onChoose,
  onShared,
}: SwitchProps): ReactElement {
  const t = useText(communityText);
  const formats = useFormats();
  const member = useMember();
  const [open, setOpen] = useState(false);
  const current = shared ? undefined : disease;
  const name = current ? formats.disease(current) : t(shared ? 'sharedBoard' : 'disease');
  const chooseShared = (): void => {
    setOpen(false);
    onShared();
  };
  const choose = (id: string): void => {
    setOpen(false);
    onChoose(id);
  };
  return (
    <>
      <Touch label={`${t('disease')}: ${name}`} onPress={() => setOpen(true)} style={EYEBROW}>
        <Eyebrow>{name}</Eyebrow>
        <Icon name="chevron-down" size={11} tone="accent" />
      </Touch>
      {open && (
        <Sheet title={t('disease')} onClose={() => setOpen(false)}>
          <DiseaseChips diseases={member?.diseases ?? []} current={current} onChoose={choose} />
          <SharedBoardRow onPress={chooseShared} />
          <Section title={t('otherDiseases')}>
            <DiseaseSearch onPick={({ id }) => choose(id)} />
          </Section>
        </Sheet>
      )}
    </>
  );
}
