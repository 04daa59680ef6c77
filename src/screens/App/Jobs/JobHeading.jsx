import { useTranslation } from 'react-i18next';
import { useTitle } from '#hooks/reporting/useReporting';
import { Heading } from '#screens/App/Shared/Heading';
import { OverduePill, StatusPill, UnsentMark } from '#screens/App/Shared/Marks';

export const useNumberText = ({ number }) => {
  const { t } = useTranslation();
  return number ? `#${number}` : t('numberPending');
};

export const JobHeading = ({ job, above, children }) => (
  <Heading above={above} title={useTitle(job)}>
    <StatusPill status={job.status} />
    <OverduePill record={job} />
    {children}
    <UnsentMark path={job.path} />
  </Heading>
);
