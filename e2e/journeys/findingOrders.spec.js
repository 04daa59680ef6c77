import { previousTuesday } from 'date-fns/previousTuesday';
import { atClockTime } from '../../domain/jobs/orderTimes.js';
import { DAY, HOUR } from '../../domain/time/durations.js';
import { expect, test } from '../support/fixtures.js';

const SEARCH = 'Search by site or number';
const BRANCHES = 'Ash Beech Cedar Elm Fir Hazel Larch Maple Oak Pine Rowan Yew'.split(' ');

test('find visit: last Tuesday’s proof for one of twelve buildings is shared in 7 taps, with no scrolling', async ({
  company,
  phoneOf,
}) => {
  const dana = await company.person('supervisor');
  const client = await company.client(dana, { name: 'Prairie Bank' });
  const tuesday = previousTuesday(Date.now());
  const evening = atClockTime(tuesday, { hours: 18, minutes: 0 });
  const sites = await Promise.all(
    BRANCHES.map((name) => company.site(dana, client, { name: `${name} branch` })),
  );
  const nights = [-2, -1, 0, 1, 2, 8, 9].map((days) => evening + days * DAY);
  const orders = await company.addUnannounced(
    'workOrders',
    dana,
    nights.flatMap((start, night) =>
      sites.map((site, index) => ({
        title: 'Nightly clean',
        number: 1000 + 100 * night + index,
        client_id: client.id,
        site_id: site.id,
        scheduled_start: start,
        ...(start < Date.now() && {
          ...{ status: 'completed', started_at: start, completed_at: start + HOUR },
          ...{ start_lat: 41.88, start_lng: -87.63, start_accuracy: 20 },
        }),
      })),
    ),
  );
  const wanted = orders.find(
    ({ site_id, started_at }) => site_id === sites[9].id && started_at === evening,
  );

  const phone = await phoneOf(dana);
  const pressInSight = async (control) => {
    await expect(control).toBeInViewport({ ratio: 0.95 });
    await phone.press(control);
  };
  const inCalendar = (id) => phone.page.getByTestId(`react-native-paper-dates-${id}`);
  phone.taps = 0;
  await phone.openTab('Work Orders');
  await pressInSight(phone.field(SEARCH));
  await phone.type(SEARCH, 'pine');
  await pressInSight(phone.button('Date'));
  if (tuesday.getMonth() !== new Date().getMonth()) await pressInSight(inCalendar('prev-month'));
  const cell = `day-${tuesday.getFullYear()}-${tuesday.getMonth()}-${tuesday.getDate()}`;
  await pressInSight(inCalendar(cell));
  await expect(phone.rows().first()).toContainText(`#${wanted.number}`);
  await expect(phone.button(/^From /)).toBeInViewport({ ratio: 1 });
  await pressInSight(phone.text('Pine branch'));
  const sharing = phone.page.waitForEvent('download');
  await pressInSight(phone.button('Share proof of service'));
  expect(phone.taps).toBeLessThanOrEqual(7);
  expect((await sharing).suggestedFilename()).toBe(`Proof-of-service-${wanted.number}.pdf`);

  await phone.tapText('Use as the site’s position');
  await phone.confirm('Use this position');
  await phone.sees('0 ft from the site');
  await expect.poll(() => company.read(sites[9].path)).toMatchObject({ lat: 41.88, lng: -87.63 });

  await phone.back();
  await phone.type(SEARCH, '#1003');
  await expect(phone.rows()).toHaveText([/#1003.*Elm branch/]);
});
