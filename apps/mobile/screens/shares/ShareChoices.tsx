import { MAX_SHARE_DAYS, MIN_SHARE_DAYS, sharedLog } from '@rare/core/contract/shares';
import type { ReactElement } from 'react';
import { useWordIssue } from '../../lib/i18n/problems';
import { useText } from '../../lib/i18n/text';
import { communityCodes } from '../../locales/codes/community';
import { shareText } from '../../locales/shares';
import { Banner } from '../common/basics/Banner';
import { Chips, MultiChips } from '../common/forms/Chips';
import { Inline, Section } from '../common/basics/layout';
import { PersonChips } from '../records/parts/PersonChips';
import { Loaded } from '../common/loading/states';
import { Text } from '../common/basics/Text';
import { WhenField } from '../common/forms/WhenField';
import { ShareCard } from './ShareCard';
import type { ShareForm } from './use-share-form';

const SPANS = [MIN_SHARE_DAYS, 30, MAX_SHARE_DAYS];
const ENDS = [
  ['fromDate', 'from'],
  ['toDate', 'to'],
] as const;

/** The fields of a new share, above its preview. */
export function ShareChoices(props: ShareForm): ReactElement {
  const wordIssue = useWordIssue();
  const { form, personId, figures, share, rangeIssues } = props;
  const t = useText(shareText);
  const codes = useText(communityCodes);
  const { span, includes, symptomNames } = form.values;
  const names = figures.data?.symptoms.map(({ name }) => name) ?? [];
  const spans = SPANS.map((count) => ({ value: count, label: t('lastDays', { count }) }));
  const hasChoice = names.length > 1 || symptomNames !== undefined;

  return (
    <>
      <PersonChips
        value={personId}
        onChange={(chosen) => form.set({ personId: chosen, symptomNames: undefined })}
      />
      <Chips
        label={t('range')}
        options={[...spans, { value: null, label: t('otherRange') }]}
        {...form.field('span')}
      />
      {span === null && (
        <Inline wrap align="flex-start">
          {ENDS.map(([name, label]) => (
            <WhenField
              key={name}
              grow
              mode="date"
              label={t(label)}
              {...form.field(name)}
              error={rangeIssues?.[name] && wordIssue(rangeIssues[name])}
            />
          ))}
        </Inline>
      )}
      <MultiChips
        label={t('logs')}
        options={sharedLog.options.map((log) => ({ value: log, label: t(log) }))}
        {...form.field('includes')}
      />
      {includes.includes('symptoms') && hasChoice && (
        <MultiChips
          label={t('whichSymptoms')}
          options={names.map((name) => ({ value: name, label: name }))}
          value={share?.snapshot.symptoms?.map(({ name }) => name) ?? []}
          onChange={(chosen) => form.set({ symptomNames: chosen })}
        />
      )}
      {!rangeIssues && (
        <Section title={t('preview')}>
          <Text variant="caption">{t('privacy')}</Text>
          <Loaded query={figures}>
            {() =>
              share ? (
                <ShareCard share={share} />
              ) : (
                <Banner message={codes('issue.nothing_to_share')} />
              )
            }
          </Loaded>
        </Section>
      )}
    </>
  );
}
