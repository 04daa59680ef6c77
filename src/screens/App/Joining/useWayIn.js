import { useTranslation } from 'react-i18next';
import { useSheet } from '#context/SheetContext';
import { joinsByCode, needsCode } from '#domain/people/joining';
import { useAdminister } from '#hooks/admin/useAdmin';
import { useConfirm } from '#hooks/app/useConfirm';
import { useBusy } from '#hooks/app/useFeedback';
import { useNow } from '#hooks/app/useNow';
import { JoiningCodeSheet } from './JoiningCodeSheet.jsx';

/** The props of the button that gives a person their way in: an e-mail, or else a joining code. */
export const useWayIn = (person) => {
  const { t } = useTranslation('joining');
  const administer = useAdminister();
  const ask = useSheet();
  const confirm = useConfirm();
  const now = useNow();
  const [run, busy] = useBusy();
  const context = person.invitation === 'unsent' ? 'first' : undefined;

  const giveCode = async () => {
    const question = person.invitation === 'accepted' ? 'joining:reset' : 'joining:replace';
    if (!needsCode(person, now) && !(await confirm(question, { name: person.full_name }))) return;
    await run(async () => {
      const issued = await administer('issueJoiningCode', person.id);
      ask(JoiningCodeSheet, { person, issued });
    });
  };
  const sendInvite = () => run(() => administer('sendInvite', person.id));

  return joinsByCode(person)
    ? { icon: 'qr', label: t('giveCode', { context }), busy, onPress: giveCode }
    : { icon: 'mail', label: t('sendInvite', { context }), busy, onPress: sendInvite };
};
