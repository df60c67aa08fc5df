import type { ReactElement } from 'react';
import { memberOf, recordsAccountOf, useSession } from '../../../lib/account/session';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { commonText } from '../../../locales/common';
import { settingsText } from '../../../locales/settings';
import { ensureMember, go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { ExportAccountButton } from '../ExportAccountButton';
import { LinkRows, type Link } from '../LinkRows';
import { askToSignOut } from './ask-to-sign-out';
import { DisplayChoices } from './DisplayChoices';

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
