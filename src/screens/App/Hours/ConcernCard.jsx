import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Row } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { canCorrectTimeOf } from '#domain/jobs/permissions';
import { answerSchema } from '#domain/kinds/hours';
import { useUser } from '#hooks/account/useAccount';
import { usePrompt } from '#hooks/app/usePrompt';
import { useNames } from '#hooks/directory/useDirectory';
import { useConcernActions } from '#hooks/hours/useHours';
import { UnsentMark } from '#screens/App/Shared/Marks';

/** What someone said was wrong with a week, and its answer. */
export const ConcernCard = ({ concern }) => {
  const { t } = useTranslation('hours');
  const [user, nameOf, actions] = [useUser(), useNames(), useConcernActions()];
  const isOpen = concern.status === 'open';
  const canAnswer = isOpen && canCorrectTimeOf(user, concern.user_id);
  const answer = usePrompt(canAnswer ? `answer ${concern.id}` : undefined, {
    title: t('concern.answer'),
    label: t('concern.answerLabel'),
    hint: t('concern.answerHint'),
    yes: t('concern.send'),
    schema: answerSchema,
    onSubmit: (values) => actions.answer(concern, values),
  });
  const state = isOpen ? 'pending' : 'resolved';

  return (
    <Card padded stripe={state} testID="concern">
      <Row>
        <Pill state={state} label={t(`concern.${concern.status}`)} />
        <UnsentMark path={concern.path} />
      </Row>
      <Text>{concern.body}</Text>
      {!isOpen && <Text color="quiet">{`${nameOf(concern.answered_by)}: ${concern.answer}`}</Text>}
      {canAnswer && (
        <Button kind="outline" icon="comment" label={t('concern.answer')} onPress={answer} />
      )}
    </Card>
  );
};
