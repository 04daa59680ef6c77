import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { totalOf } from '#domain/hours/hours';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { useFormat } from '#hooks/app/useFormat';
import { useStatement } from '#hooks/hours/useStatement';
import { useDifferenceWords } from './DifferenceRow.jsx';

const Difference = ({ line }) => {
  const { t } = useTranslation('hours');
  const { amount, note } = useDifferenceWords(line, useFormat().length);
  return <ListRow icon="edit" label={t('changedSince')} title={amount} detail={note} />;
};

/** What was approved of one person's week, and what has changed since. */
export const WeekApproval = ({ personId, week }) => {
  const { t } = useTranslation('hours');
  const [format, { length }] = [useCompanyFormat(), useFormat()];
  const { approved, differences } = useStatement(personId, week);
  return (
    <RowGroup>
      {approved.map((line) => (
        <ListRow
          key={line.first_day}
          icon="lock"
          label={t('approvedForPayroll')}
          title={length(totalOf([line]).total)}
          detail={format.period(line)}
        />
      ))}
      {differences.map((line, index) => (
        <Difference key={index} line={line} />
      ))}
    </RowGroup>
  );
};
