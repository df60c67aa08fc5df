import type { Tokens } from '@rare/core/contract/auth';
import { useState, type ReactElement } from 'react';
import { prepareEntry } from '../../lib/account/sign-in';
import { RecoveryCodeStep } from './RecoveryCodeStep';

export type Enter = (reply: Tokens & { recoveryCode?: string }) => Promise<void>;

/**
 * Enters the account that a reply's tokens belong to. A new recovery code is shown first, as
 * `codeStep`, because entering replaces the screen.
 */
export function useEntry(onEntered?: () => void): { enter: Enter; codeStep?: ReactElement } {
  const [codeStep, setCodeStep] = useState<ReactElement>();
  const enter: Enter = async (reply) => {
    const { profile, open } = await prepareEntry(reply);
    const finish = async (): Promise<void> => {
      await open();
      setCodeStep(undefined);
      onEntered?.();
    };
    if (!reply.recoveryCode) return finish();
    setCodeStep(
      <RecoveryCodeStep accountId={profile.id} code={reply.recoveryCode} onLeave={finish} />,
    );
    // Onboarding keeps this screen up, so a new account can open now and outlast a reload.
    if (!profile.consentAt) await open();
  };
  return { enter, codeStep };
}
