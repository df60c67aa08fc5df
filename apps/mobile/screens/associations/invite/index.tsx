import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useAssociation } from '../../../lib/queries/associations';
import { admissionText } from '../../../locales/admission';
import { associationsText } from '../../../locales/associations';
import { Loaded } from '../../common/loading/states';
import { Screen } from '../../frames/Screen';
import { Invitations } from './Invitations';
import { LinkCard } from './LinkCard';

export default function InviteScreen({ associationId }: { associationId: string }): ReactElement {
  const t = useText(associationsText);
  const admission = useText(admissionText);
  return (
    <Screen title={t('invite')}>
      <Loaded query={useAssociation(associationId)}>
        {(association) => {
          const { approvesJoins } = association.joining;
          return (
            <>
              {approvesJoins && association.myRole === 'manager' && (
                <Invitations host={association} />
              )}
              <LinkCard
                title={association.name}
                path={`/associations/${associationId}/join`}
                hint={approvesJoins ? admission('openLinkHint') : t('inviteHint')}
              />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
