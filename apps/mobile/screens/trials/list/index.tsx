import { trialPhase, trialStatus } from '@rare/core/contract/trials';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useText } from '../../../lib/i18n/text';
import { openWebLink } from '../../../lib/links';
import { useTrials, type TrialFilter } from '../../../lib/queries/trials';
import { useSettled } from '../../../lib/use-settled';
import { commonText } from '../../../locales/common';
import { trialsText } from '../../../locales/trials';
import { go, setParams } from '../../../navigation/go';
import { Chip, type Option } from '../../common/forms/Chips';
import { ALL_DISEASES, DiseaseFilter, diseaseFilterIds } from '../../catalogues/DiseaseFilter';
import { Inline } from '../../common/basics/layout';
import { ListScreen } from '../../frames/ListScreen';
import { Rows } from '../../common/basics/Row';
import { Select } from '../../common/forms/Select';
import { SearchField } from '../../common/forms/TextField';
import { recentSince } from '../recent';
import { TrialRow } from '../TrialRow';
import { useTrialWords } from '../use-trial-words';

const PHASES = trialPhase.options.filter((phase) => !/\d\//.test(phase));

interface Props {
  diseaseId?: string;
  /** An alert opens only the trials that were added from this moment on. */
  newSince?: string;
}

export default function TrialsScreen({ diseaseId, newSince }: Props): ReactElement {
  const t = useText(trialsText);
  const common = useText(commonText);
  const words = useTrialWords();
  const member = useMember();
  const [q, setQ] = useState('');
  const [filter, setFilter] = useState<TrialFilter>({});
  const following = Boolean(member && filter.following);
  const diseaseIds = diseaseFilterIds(diseaseId, member);
  const trials = useTrials({
    ...filter,
    newSince,
    following: following || undefined,
    diseaseId: following ? undefined : diseaseIds,
    q: useSettled(q.trim()) || undefined,
  });

  const select = <Name extends 'status' | 'phase' | 'country'>(
    name: Name,
    any: string,
    options: Option<TrialFilter[Name]>[],
  ): ReactElement => (
    <Select
      filter
      label={t(name)}
      options={[{ value: undefined, label: any }, ...options]}
      value={filter[name]}
      onChange={(value) => setFilter({ ...filter, [name]: value })}
    />
  );
  const showAll = (): void => {
    setQ('');
    setFilter({});
    setParams({ diseaseId: ALL_DISEASES, newSince: undefined });
  };
  const narrowed =
    q !== '' || diseaseIds !== undefined || [newSince, ...Object.values(filter)].some(Boolean);

  return (
    <ListScreen
      tab
      title={common('Trials')}
      eyebrow={t('eyebrow')}
      query={trials}
      renderItem={(trial) => (
        <Rows>
          <TrialRow trial={trial} onPress={() => go('Trial', { trialId: trial.id })} />
        </Rows>
      )}
      empty={{
        icon: 'flask',
        title: t(narrowed ? 'emptyTitle' : 'noneYet'),
        body: t('emptyBody'),
        action: narrowed
          ? { label: t('showAll'), onPress: showAll }
          : {
              label: t('searchRegistry'),
              onPress: () => openWebLink('https://clinicaltrials.gov/'),
            },
      }}
    >
      <SearchField label={t('search')} value={q} onChange={setQ} />
      <Inline wrap>
        {!following && (
          <DiseaseFilter
            value={diseaseId}
            onChange={(chosen) => setParams({ diseaseId: chosen })}
          />
        )}
        {select(
          'status',
          t('anyStatus'),
          trialStatus.options.map((value) => ({ value, label: words.status(value) })),
        )}
        {select(
          'phase',
          t('anyPhase'),
          PHASES.map((value) => ({ value, label: words.phase(value) })),
        )}
        {select(
          'country',
          t('anyCountry'),
          words.countries.filter(({ hasTrials }) => hasTrials),
        )}
        <Chip
          role="checkbox"
          label={t('new')}
          checked={Boolean(newSince)}
          onPress={() => setParams({ newSince: newSince ? undefined : recentSince() })}
        />
        {member && (
          <Chip
            role="checkbox"
            icon="star"
            label={t('following')}
            checked={following}
            onPress={() => setFilter({ ...filter, following: !following })}
          />
        )}
      </Inline>
    </ListScreen>
  );
}
