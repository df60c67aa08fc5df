import { useEffect, type ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { goBack, signInClosed } from '../../../navigation/go';
import AccountFlow from '../flow';

/** Opens over a guest's action, and closes again once they are a member. */
export default function SignInScreen({ mode }: { mode?: string }): ReactElement | null {
  const isMember = useMember() !== null;
  useEffect(() => signInClosed, []);
  useEffect(() => {
    if (isMember) goBack();
  }, [isMember]);
  return isMember ? null : <AccountFlow newcomer={mode === 'signUp'} />;
}
