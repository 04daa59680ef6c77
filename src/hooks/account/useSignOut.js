import { useApp } from '#context/AppContext';
import { useConfirm } from '#hooks/app/useConfirm';
import { useAttempt } from '#hooks/app/useFeedback';
import { useSendingSummary } from '#hooks/sync/useOutbox';

export const useSignOut = () => {
  const { session } = useApp();
  const { waiting } = useSendingSummary();
  const confirm = useConfirm();
  const attempt = useAttempt();
  return async () => {
    const question = waiting > 0 ? 'account:signOutWithUnsent' : 'account:signOutQuestion';
    if (await confirm(question, { count: waiting, danger: waiting > 0 })) attempt(session.signOut);
  };
};
