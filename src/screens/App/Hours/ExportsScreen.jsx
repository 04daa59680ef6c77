import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '#components/atoms/Icon';
import { Text } from '#components/atoms/Text';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup } from '#components/molecules/Section';
import { monthOf } from '#domain/time/periods';
import { useCompanyFormat, useCompanyToday } from '#hooks/app/useCompanyFormat';
import { useExport } from '#hooks/hours/useExport';
import { EXPORT_ICONS, ExportBar } from './ExportMenu.jsx';
import { PeriodScreen } from './PeriodScreen.jsx';

export const ExportsScreen = () => {
  const { t } = useTranslation('exports');
  const [format, today] = [useCompanyFormat(), useCompanyToday()];
  const [period, onChange] = useState(monthOf(today));
  const { share, isBusy, progress } = useExport();

  const rowFor = (file, scope) => (
    <ListRow
      key={file}
      icon={EXPORT_ICONS[file]}
      title={t(`file.${file}.title`)}
      detail={t(`file.${file}.detail`)}
      trailing={<Icon name="share" size={15} />}
      onPress={() => share(file, scope)}
    />
  );

  return (
    <PeriodScreen
      title={t('title')}
      periods={{ period, onChange }}
      footer={isBusy && <ExportBar progress={progress} />}
    >
      <Page>
        <RowGroup title={format.period(period)}>
          {['payroll', 'visits', 'buildings', 'tickets', 'orders'].map((file) =>
            rowFor(file, { period }),
          )}
        </RowGroup>
        <RowGroup title={t('directories')}>
          {['clients', 'staff'].map((file) => rowFor(file))}
        </RowGroup>
        <Text variant="small" color="quiet">
          {t('about')}
        </Text>
      </Page>
    </PeriodScreen>
  );
};
