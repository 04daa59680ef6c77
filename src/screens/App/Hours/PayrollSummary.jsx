import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Row } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { totalOf } from '#domain/hours/hours';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { Cells } from './Figures.jsx';
import { useHourCells } from './useHourCells.js';

/** The total of some of a period's lines, and whether they are approved. */
export const PayrollSummary = ({ lines, isApproved, children }) => {
  const { t } = useTranslation('hours');
  const [format, cellsOf] = [useCompanyFormat(), useHourCells()];
  const total = totalOf(lines);
  return (
    <Card padded testID="summary">
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="display">{`${format.hours(total.total)} h`}</Text>
        {isApproved ? (
          <Pill state="accepted" icon="lock" label={t('approved')} />
        ) : (
          <Pill state="pending" label={t('notApproved')} />
        )}
      </Row>
      <Cells cells={cellsOf(total).slice(0, 4)} />
      {children}
    </Card>
  );
};
