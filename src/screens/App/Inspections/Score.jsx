import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Progress } from '#components/atoms/Progress';
import { Text } from '#components/atoms/Text';
import { gradeOf, percent, tallyOf } from '#domain/inspections/scores';
import { describeTally } from '#i18n/describeResults';
import { toneOf } from '#themes/tones';

export const RATING_ICONS = { pass: 'check', fail: 'close', na: 'cancel' };

export const ScorePill = ({ score }) => {
  const { t } = useTranslation('inspections');
  return (
    <Stack>
      <Pill
        large={score !== null}
        state={gradeOf(score)}
        label={score === null ? t('noScore') : percent(score)}
      />
    </Stack>
  );
};

/** The score of some areas, and the counts behind it. */
export const ScoreSummary = ({ areas }) => {
  const { t } = useTranslation('inspections');
  const { score, ...tally } = tallyOf(areas);
  const tone = toneOf(gradeOf(score));
  return (
    <Card padded testID="score">
      <Row gap="lg">
        <Text variant="display" color={tone}>
          {percent(score)}
        </Text>
        <Stack grow>
          <Text strong>{t(score === null ? 'noScore' : 'score')}</Text>
          <Text variant="small" color="quiet">
            {describeTally(t, tally)}
          </Text>
        </Stack>
      </Row>
      <Progress fraction={score / 100} tone={tone} label={t('score')} />
    </Card>
  );
};
