import { useTranslation } from 'react-i18next';
import { isAdmin } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useOpenConcerns, usePayroll } from '#hooks/hours/useHours';
import { usePayPeriod } from '#hooks/hours/useHoursSettings';
import { ReadingState } from '#screens/App/Shared/ReadingState';
import { ApproveBar, isUpForApproval } from './Approval.jsx';
import { ExportBar, useHoursExport } from './ExportMenu.jsx';
import { PayrollList } from './PayrollList.jsx';
import { PeriodScreen } from './PeriodScreen.jsx';

/** Everyone's hours in a period: to check, approve and export. */
export const HoursScreen = ({ navigation }) => {
  const { t } = useTranslation('hours');
  const user = useUser();
  const periods = usePayPeriod();
  const { period, onChange } = periods;
  const { payroll, reading, refresh, shown } = usePayroll(periods);
  const concerns = useOpenConcerns().filter(({ week }) => week <= period.last_day);
  const { choose, isBusy, progress } = useHoursExport();

  return (
    <PeriodScreen
      wide
      title={t('title')}
      periods={{ ...periods, unit: 'pay' }}
      actions={[
        isAdmin(user) && {
          icon: 'settings',
          label: t('settings.title'),
          onPress: () => navigation.navigate('HoursSettings'),
        },
        {
          icon: 'share',
          label: t('exports:export'),
          disabled: !payroll,
          onPress: () => choose({ period, shown }),
        },
      ]}
      footer={
        isBusy ? (
          <ExportBar progress={progress} />
        ) : (
          payroll &&
          isUpForApproval(payroll) && <ApproveBar payroll={payroll} concerns={concerns} />
        )
      }
    >
      {payroll ? (
        <PayrollList payroll={payroll} concerns={concerns} refresh={refresh} onOpen={onChange} />
      ) : (
        <ReadingState reading={reading} />
      )}
    </PeriodScreen>
  );
};
