import { sourceRegion, type SourceRegion } from '@rare/core/contract/news';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useMember } from '../../../lib/account/session';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useBookmarkedNews, useCoverage, useNewsList } from '../../../lib/queries/news';
import { useSettled } from '../../../lib/use-settled';
import { newsText } from '../../../locales/news';
import { goToTab } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Segmented, type Option } from '../../common/forms/Chips';
import { Inline } from '../../common/basics/layout';
import { ListScreen } from '../../frames/ListScreen';
import { Rows } from '../../common/basics/Row';
import { Select } from '../../common/forms/Select';
import type { EmptyProps } from '../../common/loading/states';
import { SearchField } from '../../common/forms/TextField';
import { NewsRow } from '../NewsRow';
import { WithoutNews } from '../WithoutNews';

/** A choice of diseases is one of these, or one disease's id. */
const MINE = 'mine';
const ALL = 'all';

function useDiseaseOptions(linkedId?: string): Option<string>[] {
  const t = useText(newsText);
  const formats = useFormats();
  const member = useMember();
  const others = [...useCoverage(linkedId ? [linkedId] : undefined), ...useCoverage()];
  const diseases = [...(member?.diseases ?? []), ...others.map(({ disease }) => disease)];
  const names = new Map(diseases.map((disease) => [disease.id, formats.disease(disease)]));
  return [
    ...(member ? [{ value: MINE, label: t('myDiseases') }] : []),
    { value: ALL, label: t('allDiseases') },
    ...[...names].map(([value, label]) => ({ value, label })),
  ];
}

function Latest({ diseaseId, views }: { diseaseId?: string; views: ReactNode }): ReactElement {
  const t = useText(newsText);
  const member = useMember();
  const [choice, setChoice] = useState(diseaseId ?? (member ? MINE : ALL));
  const [region, setRegion] = useState<SourceRegion>();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());
  const diseaseIds = choice === ALL ? undefined : choice === MINE ? member?.diseaseIds : [choice];
  const news = useNewsList({ diseaseId: diseaseIds, sourceRegion: region, q });
  const regions = [
    { value: undefined, label: t('allRegions') },
    ...sourceRegion.options.map((value) => ({ value, label: t(value) })),
  ];
  const narrowed = q !== '' || region !== undefined;
  const clear = (): void => {
    setTyped('');
    setRegion(undefined);
  };
  const empty: EmptyProps = narrowed
    ? {
        icon: 'magnifying-glass',
        title: t('noMatch'),
        action: { label: t('clearFilters'), onPress: clear },
      }
    : {
        icon: 'newspaper',
        title: t('noNews'),
        action: { label: t('toContent'), onPress: () => goToTab('Content') },
      };
  const byDisease = !narrowed && diseaseIds;
  const none = news.data?.length === 0;
  return (
    <ListScreen
      title={t('news')}
      query={news}
      empty={byDisease ? undefined : empty}
      renderItem={(summary) => (
        <Rows>
          <NewsRow summary={summary} namesDiseases={diseaseIds?.length !== 1} />
        </Rows>
      )}
      after={
        byDisease && (
          <>
            <WithoutNews diseaseIds={byDisease} allEmpty={none} />
            {none && <Button kind="plain" label={t('seeOthers')} onPress={() => setChoice(ALL)} />}
          </>
        )
      }
    >
      {views}
      <SearchField label={t('search')} value={typed} onChange={setTyped} />
      <Inline wrap>
        <Select
          label={t('disease')}
          options={useDiseaseOptions(diseaseId)}
          value={choice}
          onChange={setChoice}
        />
        <Select label={t('region')} options={regions} value={region} onChange={setRegion} />
      </Inline>
    </ListScreen>
  );
}

function Bookmarks({ views, browse }: { views: ReactNode; browse(): void }): ReactElement {
  const t = useText(newsText);
  return (
    <ListScreen
      title={t('news')}
      query={useBookmarkedNews()}
      empty={{
        icon: 'bookmark',
        title: t('noBookmarks'),
        body: t('noBookmarksBody'),
        action: { label: t('toLatest'), onPress: browse },
      }}
      renderItem={(summary) => (
        <Rows>
          <NewsRow summary={summary} namesDiseases />
        </Rows>
      )}
    >
      {views}
    </ListScreen>
  );
}

export default function NewsListScreen({ diseaseId }: { diseaseId?: string }): ReactElement {
  const t = useText(newsText);
  const member = useMember();
  const [view, setView] = useState<'latest' | 'bookmarks'>('latest');
  const options = (['latest', 'bookmarks'] as const).map((value) => ({ value, label: t(value) }));
  const views = member && (
    <Segmented label={t('news')} options={options} value={view} onChange={setView} />
  );
  return member && view === 'bookmarks' ? (
    <Bookmarks browse={() => setView('latest')} views={views} />
  ) : (
    <Latest key={diseaseId} diseaseId={diseaseId} views={views} />
  );
}
