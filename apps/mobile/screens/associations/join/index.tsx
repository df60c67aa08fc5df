import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { useAssociation } from '../../../lib/queries/associations';
import { joinAssociation } from '../../../lib/queries/memberships';
import { associationsText } from '../../../locales/associations';
import { joiningText } from '../../../locales/joining';
import { ensureMember, replace } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { Screen } from '../../frames/Screen';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { JoinTerms } from '../joining';
import { Overview } from '../Overview';

/** Where an invitation link or QR code leads. */
export default function JoinScreen({ associationId }: { associationId: string }): ReactElement {
  const t = useText(associationsText);
  const joining = useText(joiningText);
  const openPage = (): void => replace('Association', { associationId });
  const join = async (): Promise<void> => {
    if (!(await ensureMember({ newcomer: true }))) return;
    await joinAssociation(associationId);
    toast(joining('welcome'));
    openPage();
  };
  return (
    <LoadedScreen title={t('invitation')} query={useAssociation(associationId)}>
      {(association) => (
        <Screen
          title={t('invitation')}
          footer={
            association.myRole ? (
              <Button label={t('openPage')} onPress={openPage} />
            ) : (
              <Button label={joining('joinNow')} onPress={join} />
            )
          }
        >
          <Overview association={association} />
          {association.myRole ? (
            <Banner icon="circle-check" message={t('alreadyMember')} />
          ) : (
            <>
              <JoinTerms />
              <Button kind="plain" label={t('openPage')} onPress={openPage} />
            </>
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
