import { useTranslation } from 'react-i18next';
import { Stack } from '#components/atoms/Layout';
import { ActionBar } from '#components/molecules/ActionBar';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { useExport } from '#hooks/hours/useExport';
import { ReadingProgress } from '#screens/App/Shared/ReadingState';

export const EXPORT_ICONS = {
  payroll: 'money',
  visits: 'clock',
  buildings: 'site',
  tickets: 'ticket',
  orders: 'order',
  clients: 'client',
  staff: 'people',
};

/** `useExport`, with `choose(scope)`, which first asks which of the files of hours is wanted. */
export const useHoursExport = () => {
  const { t } = useTranslation('exports');
  const ask = useSheet();
  const exporting = useExport();
  const options = ['payroll', 'visits'].map((value) => ({
    value,
    icon: EXPORT_ICONS[value],
    label: t(`file.${value}.title`),
    detail: t(`file.${value}.detail`),
  }));
  const choose = async (scope) => {
    const picked = await ask(PickerSheet, { title: t('export'), options });
    if (picked) await exporting.share(picked.value, scope);
  };
  return { ...exporting, choose };
};

/** A screen's footer while it exports. */
export const ExportBar = ({ progress }) => (
  <ActionBar>
    <Stack grow>
      <ReadingProgress progress={progress} />
    </Stack>
  </ActionBar>
);
