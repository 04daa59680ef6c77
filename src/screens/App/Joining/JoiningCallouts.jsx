import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Medallion } from '#components/atoms/Medallion';
import { Text } from '#components/atoms/Text';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { hasWayIn } from '#domain/people/joining';
import { useJoiningState } from '#hooks/admin/useJoining';
import { useWayIn } from './useWayIn.js';

const toneOfState = (state) => (hasWayIn(state) ? 'blue' : 'amber');

export const JoiningMark = ({ state }) => {
  const { t } = useTranslation('joining');
  return (
    <Text strong variant="small" color={toneOfState(state)}>
      {t(`state.${state}`)}
    </Text>
  );
};

/** On a person's page, for as long as they have not joined. */
export const JoiningCallout = ({ person }) => {
  const { t } = useTranslation('joining');
  const state = useJoiningState()(person);
  const wayIn = useWayIn(person);
  if (!state) return null;
  return (
    <Callout
      tone={toneOfState(state)}
      title={t(`state.${state}`)}
      body={t(`advice.${state}`)}
      actions={[wayIn]}
    />
  );
};

/** Above a list of staff, for as long as any of them has not joined. */
export const NotJoinedCard = ({ count }) => {
  const { t } = useTranslation('joining');
  const navigation = useNavigation();
  return (
    <Card stripe="pending">
      <ListRow
        leading={<Medallion icon="key" tone="amber" size={40} />}
        title={t('count', { count })}
        onPress={() => navigation.navigate('Joining')}
      />
    </Card>
  );
};
