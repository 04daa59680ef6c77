import { useTranslation } from 'react-i18next';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { PeriodBar } from '#screens/App/Shared/PeriodBar';
import { Screen } from '#screens/App/Shared/Screen';

/** A screen about a period in the company's zone, which it names. `periods` are its bar's props. */
export const PeriodScreen = ({ periods, ...screen }) => {
  const { t } = useTranslation('periods');
  const { zoneName } = useCompanyFormat();
  return (
    <Screen
      subtitle={t('zone', { zone: zoneName })}
      below={<PeriodBar {...periods} />}
      {...screen}
    />
  );
};
