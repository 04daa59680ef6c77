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
import { useAttempt } from '#hooks/app/useFeedback';
import { useOrderActions } from '#hooks/workOrders/useOrderActions';
import { useScope } from './useScope.js';

/** Answers with `{ reason }`. */
const CancelSheet = ({ scope, onDone }) => {
  const { t } = useTranslation('workOrders');
  const [reason, setReason] = useState(null);
  const say = (part) => t(`cancelQuestion.${part}`, { context: scope });
  return (
    <Sheet title={say('title')} onDone={onDone}>
      <Text color="quiet">{say('body')}</Text>
      <FieldFrame label={say('why')}>
        <ChipChoices
          wrap
          label={say('why')}
          options={optionsOf(CANCEL_REASONS, (each) => t(`cancelReason.${each}`))}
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
  const [ask, attempt, scopeOf] = [useSheet(), useAttempt(), useScope()];
  const actions = useOrderActions();

  const cancel = async () => {
    const scope = await scopeOf(order);
    const answer = scope && (await ask(CancelSheet, { scope }));
    if (answer)
      await (scope === 'onward' ? actions.cancelOnward : actions.cancel)(order, answer.reason);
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
