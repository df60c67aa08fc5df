import { useState, type ReactElement } from 'react';
import { useSession } from '../../../lib/account/session';
import type { TabName } from '../../../navigation/tabs';
import { useEntry } from '../use-entry';
import { Credentials } from './Credentials';
import { Onboarding } from './Onboarding';
import { Recover } from './Recover';

interface Props {
  tab?: TabName;
  /** Opens on signing up. */
  newcomer?: boolean;
}

/** Whatever stands between this device and being a member. It shows in place of what needs one. */
export default function AccountFlow({ tab, newcomer }: Props): ReactElement {
  const { profile, expired } = useSession();
  const [recovering, setRecovering] = useState<string>();
  const { enter, codeStep } = useEntry(() => setRecovering(undefined));
  if (codeStep) return codeStep;
  if (profile && !expired) return <Onboarding accountId={profile.id} />;
  if (recovering === undefined)
    return <Credentials {...{ tab, newcomer, enter }} onForgot={setRecovering} />;
  return <Recover email={recovering} enter={enter} onBack={() => setRecovering(undefined)} />;
}
