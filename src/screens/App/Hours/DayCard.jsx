import { useTranslation } from 'react-i18next';
import { Row, Stack } from '#components/atoms/Layout';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup, SectionTitle } from '#components/molecules/Section';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { useFormat } from '#hooks/app/useFormat';
import { usePlace } from '#hooks/directory/useDirectory';
import { useStyles } from '#themes/useStyles';
import { Figure } from './Figures.jsx';
import { VisitLine } from './VisitLine.jsx';
import { stylesFor } from './Week.styles.js';

const Length = ({ time }) => <Figure strong={false}>{useFormat().length(time)}</Figure>;

/** One day of a timesheet. */
export const DayCard = ({ record: { id: day, entries, between, total } }) => {
  const { t } = useTranslation('hours');
  const { styles } = useStyles(stylesFor);
  const [{ length }, format] = [useFormat(), useCompanyFormat()];
  return (
    <Stack gap="sm" style={styles.section}>
      <Row>
        <Stack grow>
          <SectionTitle title={format.day(day)} />
        </Stack>
        {total > 0 && (
          <Figure variant="small" style={styles.dayTotal}>
            {length(total)}
          </Figure>
        )}
      </Row>
      <RowGroup>
        {entries.map((entry) => (
          <VisitLine key={entry.visit.id} {...entry} />
        ))}
        {between > 0 && (
          <ListRow detail={t('travelAndBreaks')} trailing={<Length time={between} />} />
        )}
      </RowGroup>
    </Stack>
  );
};

const BuildingRow = ({ building: { place, time } }) => {
  const { client, site } = usePlace(place);
  return (
    <ListRow
      title={(site ?? client)?.name ?? place.title}
      detail={site && client?.name}
      trailing={<Length time={time} />}
    />
  );
};

/** A timesheet's time on site at each building. */
export const ByBuilding = ({ buildings }) => {
  const { t } = useTranslation('hours');
  const { styles } = useStyles(stylesFor);
  return (
    <Stack style={styles.section}>
      <RowGroup title={t('byBuilding')}>
        {buildings.map((building) => (
          <BuildingRow key={building.id} building={building} />
        ))}
      </RowGroup>
    </Stack>
  );
};
