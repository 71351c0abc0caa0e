import { useRuntime } from '@Contexts/RuntimeProvider';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useToast } from '@Hooks/useToast';
import type { PendingSignIn } from '@Store/Account/signInActions';
import { getFailureReason } from '@Store/Account/syncTask';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export function useSignIn() {
  const { t } = useTranslation();
  const { account, services } = useRuntime();
  const showToast = useToast();
  const { runAction, isRunning } = useActionRunner();
  const [pendingSignIn, setPendingSignIn] = useState<PendingSignIn | null>(null);

  function showFailure(error: unknown) {
    const reason = getFailureReason(error);
    if (reason === 'device') services.reportError(error);
    const key = reason === 'unreachable' ? 'account.signIn.unreachable' : 'account.signIn.failed';
    showToast({ kind: 'error', message: t(key) });
  }

  /** A failure changes nothing, so the same step can run again. */
  function runStep(step: () => Promise<void>) {
    void runAction(() => step().catch(showFailure));
  }

  return {
    pendingSignIn,
    isRunning,
    runStep,
    signIn: () =>
      runStep(async () => {
        const result = await account.signIn();
        if (result.status === 'choiceRequired') setPendingSignIn(result.pending);
      }),
    cancelSignIn() {
      if (isRunning) return;
      pendingSignIn?.cancel();
      setPendingSignIn(null);
    },
  };
}
