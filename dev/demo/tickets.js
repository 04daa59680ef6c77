import { counterPathOf } from '../../functions/src/records/numbering.js';
import { placeAt } from './directory.js';
import { requestFor } from './supplies.js';
import { addHistory, addPhoto } from './threads.js';

const FIRST_NUMBER = 1041;

const WAYS_TO = {
  open: [],
  in_progress: ['in_progress'],
  on_hold: ['on_hold'],
  resolved: ['in_progress', 'resolved'],
  closed: ['in_progress', 'resolved', 'closed'],
};

// Oldest first. `age` and `due` are in hours.
const TICKETS = [
  {
    id: 'alarm',
    title: 'Alarm code not working at the side door',
    site: 'prairie-oak',
    by: 'tasha',
    to: 'ruben',
    priority: 'high',
    status: 'closed',
    age: 150,
    note: 'The branch issued a new code, and the crew has it.',
  },
  {
    id: 'gum',
    title: 'Gum on the gym bleachers',
    site: 'northfield-campus',
    by: 'ruben',
    to: 'piotr',
    priority: 'low',
    status: 'closed',
    age: 120,
    note: 'Scraped and wiped all six rows.',
  },
  {
    id: 'recycling',
    title: 'Recycling was missed on the 19th floor',
    site: 'kessler-suite',
    by: 'helen',
    to: 'maria',
    status: 'resolved',
    age: 76,
    note: 'Emptied all bins, and added the copy room to the checklist.',
  },
  {
    id: 'dispenser',
    title: 'Broken dispenser',
    category: 'dispenser',
    site: 'harbor-tower',
    order_id: 'harbor-past',
    by: 'tasha',
    to: 'samuel',
    status: 'in_progress',
    age: 59,
    room: 'restroom',
  },
  {
    id: 'scrubber',
    title: 'Auto-scrubber is leaving streaks',
    site: 'calumet-depot',
    by: 'jose',
    to: 'jose',
    status: 'on_hold',
    age: 58,
    due: 96,
    description: 'The rear squeegee blade is split.',
    comments: [['helen', 'A new blade is ordered and should arrive in three days.']],
  },
  {
    id: 'soap',
    title: 'Soap dispensers empty in exam rooms 3 and 4',
    site: 'elmwood-main',
    by: 'dana',
    to: 'maria',
    priority: 'high',
    status: 'open',
    age: 30,
    due: -3,
    description: 'The front desk called twice. Check the stock in the closet while you are there.',
  },
  {
    id: 'odor',
    title: 'Odor in the men’s locker room',
    site: 'ironworks-gym',
    by: 'ruben',
    to: 'tasha',
    status: 'in_progress',
    age: 26,
    due: 40,
    comments: [['tasha', 'It is the floor drain by the showers. Treating it tonight.']],
  },
  {
    id: 'stain',
    title: 'Coffee stain on the boardroom carpet',
    site: 'kessler-suite',
    by: 'dana',
    to: 'maria',
    status: 'open',
    age: 20,
    due: 30,
    room: 'office',
    description: 'They have clients in soon and would like it gone by then.',
  },
  {
    id: 'liners',
    ...requestFor({ liners: 3, 'ice-melt': 1 }),
    site: 'harbor-annex',
    by: 'linh',
    status: 'open',
    age: 9,
    description: 'The 45-gallon liners.',
  },
  {
    id: 'tower-supplies',
    ...requestFor({ liners: 2, 'toilet-paper': 4, soap: 1 }),
    site: 'harbor-tower',
    by: 'tasha',
    status: 'open',
    age: 8,
    order_id: 'harbor-past',
  },
  {
    id: 'leak',
    title: 'Water leaking under the sink in the 3rd floor restroom',
    site: 'harbor-tower',
    by: 'dana',
    to: 'maria',
    priority: 'urgent',
    status: 'in_progress',
    age: 5,
    due: 4,
    room: 'restroom',
    description:
      'A tenant slipped this morning. Put out wet floor signs, dry the floor and find where it comes from.',
    comments: [
      [
        'maria',
        'Signs are out and the floor is dry. It is dripping from the trap on the left sink.',
      ],
      ['dana', 'Thanks. The building’s plumber is on the way. Leave a bucket under it for now.'],
    ],
  },
  {
    id: 'salt',
    title: 'Salt tracked through the lobby',
    site: 'juniper-lobby',
    by: 'helen',
    priority: 'high',
    status: 'open',
    age: 2,
    due: 20,
    room: 'lobby',
  },
];

const seedTicket = async (
  company,
  { id, title, site, by, to = null, status, age, due, note = null, room, comments = [], ...rest },
  index,
) => {
  const { seeder, people, time } = company;
  const steps = WAYS_TO[status].map((step, count) => ({
    to: step,
    at: time.hoursAgo(age * (0.8 - count * 0.15)),
    by: step === 'closed' ? 'dana' : to,
    note: step === 'resolved' ? note : null,
  }));
  const ticket = await seeder.add('tickets', people[by], {
    ...{ id, title, status, ...rest, ...placeAt(site) },
    number: FIRST_NUMBER + index,
    assignee_id: to,
    created_at: time.hoursAgo(age),
    due_at: due ? time.inHours(due) : null,
    resolution_note: note,
    resolved_at: steps[1]?.at ?? null,
  });
  await Promise.all([
    addHistory(company, ticket, steps),
    room && addPhoto(company, ticket, { by, room, at: ticket.created_at }),
    ...comments.map(([author, body], count) =>
      seeder.add(`${ticket.path}/comments`, people[author], {
        body,
        created_at: time.hoursAgo(age * (0.6 - count * 0.25)),
      }),
    ),
  ]);
  return ticket;
};

export const seedTickets = async (company) => {
  await company.seeder.set(counterPathOf('tickets'), { last: FIRST_NUMBER + TICKETS.length - 1 });
  return Promise.all(TICKETS.map((ticket, index) => seedTicket(company, ticket, index)));
};
