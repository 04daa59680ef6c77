import { useTranslation } from 'react-i18next';
import { COLUMNS } from '#domain/hours/hours';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';

/** Gives the cells for what `totalOf` gave. */
export const useHourCells = () => {
  const { t } = useTranslation('hours');
  const format = useCompanyFormat();
  return (total) =>
    COLUMNS.map((column) => ({
      label: t(`column.${column}`),
      value: total[column],
      text: format.hours(total[column]),
      tone: column === 'overtime' ? 'amber' : undefined,
    }));
};
