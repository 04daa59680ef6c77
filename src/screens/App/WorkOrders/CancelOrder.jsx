import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Text } from '#components/atoms/Text';
import { ChipChoices } from '#components/molecules/ChipRow';
import { optionsOf } from '#components/molecules/ChoiceField';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { Sheet } from '#components/organisms/Sheet';
import { useSheet } from '#context/SheetContext';
import { CANCEL_REASONS } from '#domain/jobs/orderStatus';
import { ENDING_REASONS } from '#domain/schedule/seriesActions';
import { useAttempt } from '#hooks/app/useFeedback';
import { useCancelScope } from '#screens/App/Schedule/useOnward';

/** Answers with `{ reason }`. */
const CancelSheet = ({ scope, note, onDone }) => {
  const { t } = useTranslation('workOrders');
  const [reason, setReason] = useState(null);
  const reasons = scope === 'onward' ? ENDING_REASONS : CANCEL_REASONS;
  const say = (part) => t(`cancelQuestion.${part}`, { context: scope });
  return (
    <Sheet title={say('title')} onDone={onDone}>
      <Text color="quiet">{say('body')}</Text>
      {note}
      <FieldFrame label={say('why')}>
        <ChipChoices
          wrap
          label={say('why')}
          options={optionsOf(reasons, (each) => t(`cancelReason.${each}`))}
          value={reason}
          onChange={setReason}
        />
      </FieldFrame>
      <Button
        kind="danger"
        disabled={!reason}
        label={say('yes')}
        onPress={() => onDone({ reason })}
      />
      <Button kind="outline" label={say('no')} onPress={onDone} />
    </Sheet>
  );
};

export const CancelOrder = ({ order }) => {
  const { t } = useTranslation('workOrders');
  const [ask, attempt, scopeOf] = [useSheet(), useAttempt(), useCancelScope()];

  const cancel = async () => {
    const way = await scopeOf(order);
    const answer = way && (await ask(CancelSheet, way));
    if (answer) await way.cancel(answer.reason);
  };
  return (
    <Button
      kind="caution"
      icon="cancel"
      label={t('cancelQuestion.yes')}
      onPress={() => attempt(cancel)}
    />
  );
};
