import type { ReactElement } from 'react';
import { memberOf, recordsAccountOf, useSession } from '../../../lib/account/session';
import { useFormats } from '../../../lib/i18n/format';
import { LANGUAGES } from '../../../lib/i18n/languages';
import { useText, type KeyOf } from '../../../lib/i18n/text';
import { setPreferences, usePreferences } from '../../../lib/preferences';
import { changeLanguage } from '../../../lib/queries/settings';
import { commonText } from '../../../locales/common';
import { settingsText } from '../../../locales/settings';
import { ensureMember, go, type PlainScreenName } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import type { IconName } from '../../common/basics/Icon';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Chips } from '../../common/forms/Chips';
import { Screen } from '../../frames/Screen';
import { ExportAccountButton } from '../ExportAccountButton';
import { askToSignOut } from './ask-to-sign-out';

const THEMES = ['system', 'light', 'dark'] as const;

function DisplayChoices(): ReactElement {
  const t = useText(settingsText);
  const { language, theme } = usePreferences();
  return (
    <Section title={t('display')}>
      <Card>
        <Chips
          label={t('language')}
          options={LANGUAGES}
          value={language}
          onChange={changeLanguage}
        />
        <Chips
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(value) }))}
          value={theme}
          onChange={(chosen) => setPreferences({ theme: chosen })}
        />
      </Card>
    </Section>
  );
}

type Phrase = KeyOf<typeof settingsText>;
type Link = [title: Phrase, icon: IconName, screen: PlainScreenName];

/** A titled group of rows that each open a screen. */
function LinkRows({ title, links }: { title: Phrase; links: Link[] }): ReactElement {
  const t = useText(settingsText);
  return (
    <Section title={t(title)}>
      <Rows>
        {links.map(([phrase, icon, screen]) => (
          <Row key={screen} icon={icon} title={t(phrase)} onPress={() => go(screen)} />
        ))}
      </Rows>
    </Section>
  );
}

const RECORDS: Link[] = [
  ['notifications', 'bell', 'NotificationSettings'],
  ['checkReminders', 'clock', 'CheckReminders'],
  ['people', 'people-roof', 'People'],
  ['myData', 'file-export', 'MyData'],
];
const ACTIVITY: Link[] = [
  ['myShares', 'chart-simple', 'MyShares'],
  ['myApplications', 'hand-holding-heart', 'MyApplications'],
  ['blocked', 'user-slash', 'BlockedMembers'],
];
const ACCOUNT: Link[] = [
  ['contact', 'envelope', 'ContactDetails'],
  ['password', 'key', 'Password'],
  ['devices', 'mobile-screen', 'Devices'],
  ['consents', 'file-shield', 'Consents'],
];

export default function SettingsScreen(): ReactElement {
  const t = useText(settingsText);
  const common = useText(commonText);
  const formats = useFormats();
  const session = useSession();
  const { profile } = session;
  const member = memberOf(session);
  return (
    <Screen title={common('settings')}>
      {member ? (
        <Rows>
          <Row
            icon="user"
            title={member.nickname ?? ''}
            caption={member.diseases.map(formats.disease).join(', ')}
            onPress={() => go('Profile')}
          />
          {member.role === 'editor' && (
            <Row icon="user-pen" title={common('console')} onPress={() => go('Console')} />
          )}
        </Rows>
      ) : (
        <Button label={common('signIn')} onPress={() => void ensureMember()} />
      )}
      <DisplayChoices />
      {recordsAccountOf(session) !== undefined && (
        <LinkRows title="recordsAndReminders" links={RECORDS} />
      )}
      {member && <LinkRows title="activity" links={ACTIVITY} />}
      {member && <LinkRows title="account" links={ACCOUNT} />}
      {member && <ExportAccountButton />}
      <Rows>
        <Row icon="circle-question" title={t('help')} onPress={() => go('Help')} />
        <Row icon="circle-info" title={t('about')} onPress={() => go('About')} />
        {profile && (
          <Row
            icon="right-from-bracket"
            title={t('signOut')}
            onPress={() => askToSignOut(profile.id, t)}
          />
        )}
        {profile && (
          <Row
            destructive
            icon="trash"
            title={t('deleteAccount')}
            onPress={() => go('DeleteAccount')}
          />
        )}
      </Rows>
    </Screen>
  );
}
