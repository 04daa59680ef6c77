import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Icon } from '#components/atoms/Icon';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { tallyOf } from '#domain/inspections/scores';
import { useWording } from '#hooks/scope/useScope';
import { describeTally } from '#i18n/describeResults';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Area.styles.js';
import { ScorePill } from './Score.jsx';

/** An area that opens to show `renderLine(line)` for each line. Its score gives way to a `button`. */
export const AreaCard = ({ area, isOpen, onToggle, button, renderLine }) => {
  const { t } = useTranslation('inspections');
  const { styles } = useStyles(stylesFor);
  const textOf = useWording();
  const tally = tallyOf([area]);
  // Whoever passes a closed area sees what they are passing.
  const isPreview = button && !isOpen && tally.unrated === area.lines.length;
  const isPassed = tally.unrated === 0 && tally.pass > 0;

  return (
    <Card testID="area" stripe={(tally.fail > 0 && 'fail') || (isPassed && 'pass')}>
      <Row style={styles.heading}>
        <Touchable aria-expanded={isOpen} onPress={onToggle} style={styles.opener}>
          <Icon name={isOpen ? 'down' : 'next'} size={13} />
          <Stack grow>
            <Text variant="heading">{textOf(area)}</Text>
            <Text variant="small" color="quiet" numberOfLines={isPreview ? 2 : undefined}>
              {isPreview
                ? area.lines.map((line) => textOf(line)).join(' · ')
                : describeTally(t, tally)}
            </Text>
          </Stack>
        </Touchable>
        {button || <ScorePill score={tally.score} />}
      </Row>
      {isOpen &&
        area.lines.map((line) => (
          <Stack key={line.id} testID="line" gap="sm" style={styles.line}>
            {renderLine(line)}
          </Stack>
        ))}
    </Card>
  );
};
