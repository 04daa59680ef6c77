import { useTranslation } from 'react-i18next';
import { Text } from '#components/atoms/Text';
import { RecordList } from '#components/organisms/RecordList';
import { timesheetOf } from '#domain/hours/timesheet';
import { useRecord } from '#hooks/data/useRecord';
import { useNames } from '#hooks/directory/useDirectory';
import { usePayroll } from '#hooks/hours/useHours';
import { usePayPeriod } from '#hooks/hours/useHoursSettings';
import { ReadingState } from '#screens/App/Shared/ReadingState';
import { ByBuilding, DayCard } from './DayCard.jsx';
import { DifferenceRow, differencesIn } from './DifferenceRow.jsx';
import { PayrollSummary } from './PayrollSummary.jsx';
import { PeriodScreen } from './PeriodScreen.jsx';

const Timesheet = ({ id, payroll }) => {
  const { t } = useTranslation('hours');
  const payrollId = useRecord('personnel', id).record?.payroll_id;
  const theirs = (records) => records.filter(({ user_id }) => user_id === id);
  const { days, buildings } = timesheetOf({
    ...payroll,
    days: theirs(payroll.days),
    visits: theirs(payroll.visits),
  });
  const header = (
    <>
      <PayrollSummary lines={theirs(payroll.lines)} isApproved={payroll.isApproved}>
        <Text variant="small" color="quiet">
          {payrollId ? t('payrollId', { id: payrollId }) : t('noPayrollId')}
        </Text>
      </PayrollSummary>
      {theirs(differencesIn(payroll)).map((line, index) => (
        <DifferenceRow key={index} line={line} />
      ))}
    </>
  );
  return (
    <RecordList
      list={{ records: days }}
      Item={DayCard}
      header={header}
      footer={<ByBuilding buildings={buildings} />}
      empty={{ icon: 'clock', title: t('empty.title'), body: t('empty.body') }}
    />
  );
};

/** One row of the Hours screen, down to each visit. It shares that screen's reading. */
export const PersonHoursScreen = ({ route: { params } }) => {
  const nameOf = useNames();
  const periods = usePayPeriod();
  const { payroll, reading } = usePayroll(periods);
  return (
    <PeriodScreen title={nameOf(params.id)} periods={{ ...periods, unit: 'pay' }}>
      {payroll ? (
        <Timesheet id={params.id} payroll={payroll} />
      ) : (
        <ReadingState reading={reading} />
      )}
    </PeriodScreen>
  );
};
