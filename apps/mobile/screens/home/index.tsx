import type { ReactElement } from 'react';
import { useRecordsAccount } from '../../lib/account/session';
import { useNow } from '../../lib/clock';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { commonText } from '../../locales/common';
import { lazySection } from '../common/loading/lazy-section';
import { Screen } from '../frames/Screen';
import { Loading } from '../common/loading/states';
import { Welcome } from './Welcome';

const Sections = lazySection(async () => (await import('./Sections')).Sections, {
  waiting: <Loading />,
});

function MemberHome(): ReactElement {
  const t = useText(commonText);
  const formats = useFormats();
  const now = useNow();
  return (
    <Screen tab title={t('today')} eyebrow={formats.longDate(now)}>
      <Sections />
    </Screen>
  );
}

export default function HomeScreen(): ReactElement {
  const account = useRecordsAccount();
  return account ? <MemberHome key={account} /> : <Welcome />;
}
