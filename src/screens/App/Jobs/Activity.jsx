import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Section } from '#components/molecules/Section';
import { same } from '#domain/shared/values';
import { useFormat } from '#hooks/app/useFormat';
import { useNames } from '#hooks/directory/useDirectory';
import { useActivity } from '#hooks/thread/useThread';
import { describeActivity } from '#i18n/describeChanges';
import { toneOf } from '#themes/tones';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Activity.styles.js';

const Entry = memo(function Entry({ entry, isLast }) {
  const { t } = useTranslation('thread');
  const { styles, theme } = useStyles(stylesFor);
  const format = useFormat();
  const nameOf = useNames();
  return (
    <Row top gap="md">
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: theme.tones[toneOf(entry.to)].solid }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Stack grow style={!isLast && styles.entry}>
        <Text variant="small">{describeActivity(t, entry, { nameOf, format })}</Text>
        {entry.note && <Text selectable variant="small" color="quiet">{`“${entry.note}”`}</Text>}
        <Text variant="caption" color="quiet">
          {[
            format.moment(entry.at),
            entry.isUnsent && t('sync:mark.waiting'),
            entry.clock_wrong && t('clockWrong'),
            entry.isLate && t('cameLate', { when: format.moment(entry.created_at) }),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Stack>
    </Row>
  );
}, same);

export const Activity = ({ job }) => {
  const { t } = useTranslation('thread');
  const { entries, isPartial } = useDeferredValue(useActivity(job));

  return (
    <Section title={t('activity')}>
      <Card>
        <Stack padded>
          {entries.map((entry, index) => (
            <Entry key={entry.id} entry={entry} isLast={index === entries.length - 1} />
          ))}
        </Stack>
      </Card>
      {isPartial && (
        <Text variant="small" color="quiet">
          {t('notOnPhone')}
        </Text>
      )}
    </Section>
  );
};
