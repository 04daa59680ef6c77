import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Text } from '#components/atoms/Text';
import { ListRow } from '#components/molecules/ListRow';
import { totalOf } from '#domain/hours/hours';
import { spanFrom } from '#domain/schedule/spans';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { useNames } from '#hooks/directory/useDirectory';
import { Avatar } from '#screens/App/Shared/Avatar';
import { Figure } from './Figures.jsx';

/** The differences that a period takes up from earlier ones, and then those from its own days. */
export const differencesIn = ({ period, lines, differences }) => [
  ...lines
    .filter(({ carried_from }) => carried_from < period.first_day)
    .map((line) => ({ ...line, isIncluded: true })),
  ...differences,
];

/** A difference's `amount`, and a `note` of where it is paid. `lengthOf` writes a length of time. */
export const useDifferenceWords = (line, lengthOf) => {
  const { t } = useTranslation('hours');
  const format = useCompanyFormat();
  const signed = (time) => `${time < 0 ? '−' : '+'}${lengthOf(Math.abs(time))}`;
  const { total, overtime } = totalOf([line]);
  const { carried_in, isIncluded } = line;
  const state = (isIncluded && 'included') || (carried_in ? 'carried' : 'outstanding');
  const notes = [
    overtime !== 0 && t('overtime', { length: signed(overtime) }),
    t(`difference.${state}`, { day: carried_in && format.period(spanFrom(carried_in, 1)) }),
  ];
  return { state, amount: signed(total), note: notes.filter(Boolean).join(' · ') };
};

/** How one person's approved week has changed, and where that is paid. */
export const DifferenceRow = ({ line, onPress }) => {
  const [format, nameOf] = [useCompanyFormat(), useNames()];
  const { state, amount, note } = useDifferenceWords(line, (time) => `${format.hours(time)} h`);
  return (
    <Card stripe={state === 'outstanding' ? 'pending' : 'open'} testID="difference">
      <ListRow
        leading={<Avatar id={line.user_id} size={32} />}
        title={nameOf(line.user_id)}
        detail={format.period(line)}
        trailing={<Figure>{amount}</Figure>}
        onPress={onPress}
      >
        <Text variant="caption" color="quiet">
          {note}
        </Text>
      </ListRow>
    </Card>
  );
};
