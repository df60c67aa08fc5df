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
    const entry = await prepareEntry(reply);
    const finish = async (): Promise<void> => {
      await entry();
      setCodeStep(undefined);
      onEntered?.();
    };
    if (reply.recoveryCode)
      setCodeStep(<RecoveryCodeStep code={reply.recoveryCode} onKept={finish} />);
    else await finish();
  };
  return { enter, codeStep };
}
