import { useTranslation } from 'react-i18next';
import { Fact } from '#components/atoms/Fact';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { RFP_STAGES, winRateOf } from '#domain/kinds/rfps';
import { useFormat } from '#hooks/app/useFormat';
import { useStageTotals } from '#hooks/rfps/useRfps';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Pipeline.styles.js';

const Stage = ({ stage, isChosen, onPress }) => {
  const { t } = useTranslation();
  const { styles } = useStyles(stylesFor);
  const format = useFormat();
  const totals = useStageTotals(stage);
  const [name, count, value] = [
    t(`status.${stage}`),
    totals?.count ?? '–',
    totals ? format.money(totals.sum) : '–',
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={`${name}: ${count}, ${value}`}
      onPress={onPress}
      style={[styles.stage, isChosen && styles.chosen]}
    >
      <Text variant="caption" color={isChosen ? 'onPrimary' : 'quiet'}>
        {name}
      </Text>
      <Text variant="title" color={isChosen ? 'onPrimary' : 'text'}>
        {count}
      </Text>
      <Text strong variant="caption" color={isChosen ? 'onPrimary' : 'quiet'}>
        {value}
      </Text>
    </Touchable>
  );
};

export const Pipeline = ({ chosen, onChoose }) => {
  const { t } = useTranslation('rfps');
  const won = useStageTotals('won')?.count;
  const lost = useStageTotals('lost')?.count;
  const rate = winRateOf({ won, lost });
  return (
    <Stack gap="sm">
      <Row wrap role="radiogroup" aria-label={t('stage')}>
        {RFP_STAGES.map((stage) => (
          <Stage
            key={stage}
            stage={stage}
            isChosen={stage === chosen}
            onPress={() => onChoose(stage)}
          />
        ))}
      </Row>
      {rate !== null && (
        <Fact icon="trophy">
          {t('winRate', { percent: Math.round(rate * 100), won, decided: won + lost })}
        </Fact>
      )}
    </Stack>
  );
};
