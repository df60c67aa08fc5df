import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { newsDeskText } from '../../../locales/news-desk';
import { Segmented } from '../../common/forms/Chips';
import { Diseases } from './Diseases';
import { Inbox } from './Inbox';
import { Summaries } from './Summaries';

const VIEWS = { summaries: Summaries, inbox: Inbox, diseases: Diseases };
const NAMES = Object.keys(VIEWS) as (keyof typeof VIEWS)[];

export default function NewsDeskScreen({ view }: { view?: string }): ReactElement {
  const t = useText(newsDeskText);
  const [current, setCurrent] = useState(NAMES.find((name) => name === view) ?? 'summaries');
  const options = NAMES.map((value) => ({ value, label: t(value) }));
  const Current = VIEWS[current];
  return (
    <Current>
      <Segmented label={t('title')} options={options} value={current} onChange={setCurrent} />
    </Current>
  );
}
