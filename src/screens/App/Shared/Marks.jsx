import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '#components/atoms/Fact';
import { Icon } from '#components/atoms/Icon';
import { Pill } from '#components/atoms/Pill';
import { isOverdue } from '#domain/time/due';
import { useFormat } from '#hooks/app/useFormat';
import { useAsTimePasses } from '#hooks/app/useNow';
import { useUnsent } from '#hooks/data/useRecord';
import { toneOf } from '#themes/tones';
import { useStyles } from '#themes/useStyles';

const useIsOverdue = (record) => useAsTimePasses((now) => isOverdue(record, now));

export const StatusPill = ({ status }) => {
  const { t } = useTranslation();
  return <Pill state={status} label={t(`status.${status}`)} />;
};

export const OverduePill = ({ record }) => {
  const { t } = useTranslation();
  return useIsOverdue(record) && <Pill state="overdue" icon="clock" label={t('overdue')} />;
};

export const DueFact = ({ record }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const late = useIsOverdue(record);
  if (!record.due_at) return null;
  const when = format.due(record.due_at);
  return (
    <Fact icon="clock" tone={late ? 'red' : undefined}>
      {late ? `${t('overdue')} · ${when}` : when}
    </Fact>
  );
};

export const PriorityFact = ({ priority }) => {
  const { t } = useTranslation();
  const tone = toneOf(priority);
  return (
    <Fact icon="flag" tone={tone === 'grey' ? undefined : tone}>
      {t(`priorities.${priority}`)}
    </Fact>
  );
};

export const UnsentMark = ({ path }) => {
  const { t } = useTranslation('sync');
  const { tones } = useStyles().theme;
  // After the change that it marks.
  const state = useDeferredValue(useUnsent(path));
  if (!state) return null;
  const isFailed = state === 'failed';
  return (
    <View accessible role="img" aria-label={t(`mark.${state}`)}>
      <Icon
        name={isFailed ? 'warning' : 'unsent'}
        size={16}
        color={tones[isFailed ? 'red' : 'blue'].solid}
      />
    </View>
  );
};
