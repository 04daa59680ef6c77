import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { ListRow } from '#components/molecules/ListRow';
import { clockChangeIn } from '#domain/hours/hours';
import { isCounted } from '#domain/hours/stretches';
import { canCorrectTimeOf } from '#domain/jobs/permissions';
import { flagsOf } from '#domain/jobs/visitFlags';
import { hasTime, isOpen } from '#domain/jobs/visits';
import { calendarDateIn } from '#domain/time/zones';
import { useUser } from '#hooks/account/useAccount';
import { useCompanyZone } from '#hooks/app/useCompany';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { useFormat } from '#hooks/app/useFormat';
import { useNow } from '#hooks/app/useNow';
import { useRecord } from '#hooks/data/useRecord';
import { useNames, usePlace } from '#hooks/directory/useDirectory';
import { Avatar } from '#screens/App/Shared/Avatar';
import { UnsentMark } from '#screens/App/Shared/Marks';
import { VisitFlags, VisitReview } from '#screens/App/WorkOrders/VisitRow';
import { Figure } from './Figures.jsx';

/** A time names its day unless that is `day`, or the one that the visit began on. */
const useTimes = (visit, day) => {
  const { t } = useTranslation('visits');
  const [format, zone] = [useCompanyFormat(), useCompanyZone()];
  const known = day ?? calendarDateIn(zone, visit.dated_at);
  const timeOf = (at) => (calendarDateIn(zone, at) === known ? format.time : format.moment)(at);
  if (!hasTime(visit)) return day ? t('noTime') : format.date(visit.dated_at);
  const arrival = (day ? timeOf : format.moment)(visit.arrived_at);
  return isOpen(visit) ? t('since', { arrival }) : `${arrival} – ${timeOf(visit.left_at)}`;
};

/**
 * A visit in the company's zone. On a person's `day` it shows the `time` that it adds to that, and
 * otherwise whose it is.
 */
export const VisitLine = ({ visit, day, time }) => {
  const { t } = useTranslation('hours');
  const navigation = useNavigation();
  const [{ length }, nameOf, place] = [useFormat(), useNames(), usePlace(visit)];
  const { order_id: id, user_id } = visit;
  const canCorrect = canCorrectTimeOf(useUser(), user_id);
  const flags = flagsOf(visit, useNow());
  const { record: order } = useRecord('workOrders', canCorrect && flags.length > 0 ? id : null);
  const clockChange = clockChangeIn(useCompanyZone(), visit);
  const times = useTimes(visit, day);
  const building = (place.site ?? place.client)?.name ?? visit.title;
  const notes = [
    clockChange !== 0 && t(clockChange > 0 ? 'clocksForward' : 'clocksBack'),
    flags.length > 0
      ? hasTime(visit) && !isCounted(visit) && t('notCounted')
      : isOpen(visit) && t('stillThere'),
  ].filter(Boolean);

  const pencil = (
    <IconButton
      icon="edit"
      label={t('visits:correct')}
      onPress={() => navigation.navigate('VisitForm', { id, visit: visit.id })}
    />
  );
  return (
    <Stack testID="visit">
      <ListRow
        leading={!day && <Avatar id={user_id} size={40} />}
        title={day ? building : nameOf(user_id)}
        detail={day ? times : `${building}\n${times}`}
        trailing={
          <Row>
            <UnsentMark path={`workOrders/${id}`} />
            {time > 0 && !canCorrect && <Figure strong={false}>{length(time)}</Figure>}
          </Row>
        }
        aside={canCorrect && flags.length === 0 && pencil}
        onPress={() => navigation.navigate('Order', { id })}
      >
        {time > 0 && canCorrect && <Figure variant="small">{length(time)}</Figure>}
        {notes.length > 0 && (
          <Text variant="caption" color="quiet">
            {notes.join(' ')}
          </Text>
        )}
        <VisitReview visit={visit} />
      </ListRow>
      <VisitFlags order={order} visit={visit} flags={flags} />
    </Stack>
  );
};
