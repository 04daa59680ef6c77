import { useNavigation } from '@react-navigation/native';
import { useConfirm } from './useConfirm.js';
import { useAttempt } from './useFeedback.js';

/** Gives `removeAfter(question)`, which asks, removes the record on screen, and leaves its screen. */
export const useRemoval = (remove) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  return (question) =>
    attempt(async () => {
      if (!(await confirm(question, { danger: true }))) return;
      await remove();
      navigation.goBack();
    });
};
