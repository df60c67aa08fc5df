import type { Host } from '@rare/core/contract/associations';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useMember } from '../../lib/account/session';
import { toast } from '../../lib/feedback';
import { useText } from '../../lib/i18n/text';
import { currentRoleIn, joinAssociation } from '../../lib/queries/memberships';
import { joiningText } from '../../locales/joining';
import { ensureMember } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Row, Rows } from '../common/basics/Row';
import { Sheet } from '../common/overlays/Sheet';
import { Text } from '../common/basics/Text';

export function JoinTerms(): ReactElement {
  const t = useText(joiningText);
  return (
    <>
      <Rows>
        <Row icon="eye" title={t('willSee')} caption={t('willSeeBody')} />
        <Row icon="eye-slash" title={t('wontSee')} caption={t('wontSeeBody')} />
      </Rows>
      <Text variant="caption">{t('othersSee')}</Text>
    </>
  );
}

interface Joining {
  /** Runs `action` once the viewer belongs to the association, signing in and joining on the way. */
  asMember(host: Host, action?: () => unknown): Promise<void>;
  sheet: ReactNode;
}

/** Call it above the screen's `LoadedScreen`: signing in loads everything below that again. */
export function useJoining(): Joining {
  const t = useText(joiningText);
  const signedIn = useMember() !== null;
  const [offer, setOffer] = useState<{ host: Host; action?: () => unknown }>();

  const asMember: Joining['asMember'] = async (host, action) => {
    if (!(await ensureMember())) return;
    const role = signedIn ? host.myRole : await currentRoleIn(host.id);
    if (role) await action?.();
    else setOffer({ host, action });
  };
  const join = async (host: Host, action?: () => unknown): Promise<void> => {
    await joinAssociation(host.id);
    setOffer(undefined);
    toast(t('welcome'));
    await action?.();
  };

  const sheet = offer && (
    <Sheet title={t('joinTitle', { name: offer.host.name })} onClose={() => setOffer(undefined)}>
      {offer.action && <Text>{t('membersOnly')}</Text>}
      <JoinTerms />
      <Button label={t('joinNow')} onPress={() => join(offer.host, offer.action)} />
    </Sheet>
  );
  return { asMember, sheet };
}
