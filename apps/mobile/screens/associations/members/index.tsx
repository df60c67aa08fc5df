import { hasCode } from '@rare/core/contract/errors';
import { standing, type Membership, type Standing } from '@rare/core/contract/memberships';
import { useState, type ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useAssociation } from '../../../lib/queries/associations';
import { allowBack, changeRole, useMembers } from '../../../lib/queries/memberships';
import { useSettled } from '../../../lib/use-settled';
import { associationAdminText } from '../../../locales/association-admin';
import { associationCodes } from '../../../locales/codes/associations';
import { commonText } from '../../../locales/common';
import { go, goBack } from '../../../navigation/go';
import { Segmented } from '../../common/forms/Chips';
import { ListScreen } from '../../frames/ListScreen';
import { Row, Rows } from '../../common/basics/Row';
import { Menu, type MenuItem } from '../../common/forms/Select';
import { SearchField } from '../../common/forms/TextField';
import { Refused } from '../gates';

const ICONS = { member: 'user', manager: 'user-shield', removed: 'user-slash' } as const;

function MemberRow({ associationId, member }: { associationId: string; member: Membership }) {
  const t = useText(associationAdminText);
  const common = useText(commonText);
  const formats = useFormats();
  const standsIn = useAssociation(associationId).data?.withEditors;
  const nickname = member.nickname ?? common('withdrawnMember');

  const changeTo = (role: Standing): MenuItem | false =>
    role !== member.role && {
      icon: ICONS[role],
      title: t(`to.${role}`),
      destructive: role === 'removed',
      async onPress() {
        const body = t(standsIn && role === 'manager' ? 'explainHandover' : `explain.${role}`);
        const question = { title: nickname, body };
        const destructive = role === 'removed';
        if (!(await confirm({ ...question, confirmLabel: t(`to.${role}`), destructive }))) return;
        await changeRole(associationId, member, role);
        toast(common('saved'));
        if (member.mine) goBack();
      },
    };
  const letBack: MenuItem = {
    icon: 'user-check',
    title: t('allowBack'),
    onPress: () => allowBack(associationId, member).then(() => toast(common('saved'))),
  };
  const items =
    member.role === 'removed'
      ? [letBack]
      : [changeTo('manager'), changeTo('member'), !member.mine && changeTo('removed')];

  const joined = t('joinedOn', { date: formats.date(member.joinedAt) });
  return (
    <Rows>
      <Row
        icon={ICONS[member.role]}
        title={nickname}
        caption={dotted(member.mine && common('me'), joined)}
        trailing={<Menu label={t('actionsFor', { nickname })} items={items} />}
      />
    </Rows>
  );
}

export default function MembersScreen({ associationId }: { associationId: string }): ReactElement {
  const t = useText(associationAdminText);
  const codes = useText(associationCodes);
  const [role, setRole] = useState<Standing>('member');
  const [typed, setTyped] = useState('');
  const members = useMembers(associationId, role, useSettled(typed.trim()));
  const invite = {
    label: t('invite'),
    onPress: () => go('InviteToAssociation', { associationId }),
  };
  if (hasCode(members.error, 'managers_only')) {
    return <Refused title={t('title')} reason={codes('error.managers_only')} />;
  }
  return (
    <ListScreen
      wide
      title={t('title')}
      query={members}
      renderItem={(member) => <MemberRow associationId={associationId} member={member} />}
      empty={{ icon: 'users', title: t('nobody'), action: role === 'member' ? invite : undefined }}
    >
      <Segmented
        label={t('title')}
        options={standing.options.map((value) => ({ value, label: t(value) }))}
        value={role}
        onChange={setRole}
      />
      <SearchField label={t('search')} value={typed} onChange={setTyped} />
    </ListScreen>
  );
}
