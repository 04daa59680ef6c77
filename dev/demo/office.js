import { usualVisibilityOf } from '../../domain/files/access.js';
import { PDF_TYPE, PHOTO_TYPE } from '../../domain/files/media.js';
import { worthOf } from '../../domain/kinds/rfps.js';
import { writePdf } from './documents.js';
import { drawRoom } from './pictures.js';

const RFPS = [
  [
    'library',
    'Custodial services for five branches',
    'Westbrook Public Library',
    'preparing',
    3,
    186000,
    [['draft', 179400.5]],
  ],
  ['porter', 'Day porter for the Annex', 'harbor', 'identified', 6, 48000, []],
  ['dental', 'Nightly cleaning, two offices', 'Lincoln Square Dental', 'identified', 19, 31200, []],
  [
    'summer',
    'Summer floor refinishing',
    'northfield',
    'submitted',
    -4,
    27500,
    [['submitted', 26950]],
  ],
  [
    'freight',
    'Depot offices, three-year term',
    'calumet',
    'won',
    -45,
    112000,
    [['accepted', 108600]],
  ],
  [
    'hotel',
    'Overnight public areas',
    'The Marlowe Hotel',
    'won',
    -12,
    94000,
    [['accepted', 91250]],
  ],
  ['arena', 'Post-event cleanup', 'Southside Arena', 'lost', -30, 240000, [['rejected', 251000]]],
];

const FILES = [
  {
    id: 'liability-old',
    name: 'General liability insurance.pdf',
    category: 'certificate',
    expires: -345,
    successor_id: 'liability',
    superseded: true,
  },
  {
    id: 'liability',
    name: 'General liability insurance.pdf',
    category: 'certificate',
    expires: 20,
    replaces_id: 'liability-old',
    original_id: 'liability-old',
  },
  { id: 'compensation', name: 'Workers’ compensation.pdf', category: 'certificate', expires: 210 },
  {
    id: 'pathogens',
    name: 'Bloodborne pathogens training.pdf',
    category: 'certificate',
    expires: -4,
    client_id: 'elmwood',
  },
  { id: 'safety', name: 'Safety data sheet, floor stripper.pdf', category: 'document' },
  {
    id: 'harbor-contract',
    name: 'Service agreement.pdf',
    category: 'contract',
    expires: 300,
    client_id: 'harbor',
  },
  {
    id: 'prairie-contract',
    name: 'Branch cleaning contract.pdf',
    category: 'contract',
    expires: 27,
    client_id: 'prairie',
  },
  {
    id: 'standard',
    name: 'How the lobby should look.jpg',
    category: 'document',
    client_id: 'harbor',
    site_id: 'harbor-tower',
    room: 'lobby',
  },
  { id: 'scope', name: 'Scope of work.pdf', category: 'document', rfp_id: 'library' },
  {
    id: 'pricing',
    name: 'Pricing proposal.pdf',
    category: 'document',
    rfp_id: 'summer',
    bid_id: 'summer-0',
    client_id: 'northfield',
  },
];

// For each certificate, in how many days each holder's expires.
const TRAINING = {
  'Hazard communication': { maria: 240, jose: 12, tasha: -9, piotr: 310, linh: 150, olga: 330 },
  'Background check': {
    maria: 500,
    jose: 420,
    tasha: 610,
    piotr: 380,
    linh: 95,
    samuel: 700,
    olga: 720,
    rosa: 725,
  },
  'Aerial lift operator': { samuel: 180 },
};

const STAFF_FILES = Object.entries(TRAINING).flatMap(([name, holders], index) =>
  Object.entries(holders).map(([person_id, expires]) => ({
    id: `${person_id}-training-${index}`,
    name: `${name}.pdf`,
    category: 'certificate',
    person_id,
    expires,
  })),
);

const RFP_DETAILS = {
  library: (time) => ({
    contact_name: 'Grace Liu',
    phone: '(708) 555-0164',
    email: 'purchasing@westbrook.example',
    walkthrough_at: time.onDay(2, 10),
    notes:
      'The walk-through is mandatory. They ask for green-certified products and three references.',
  }),
};

const TASKS = [
  ['maria', 'Hand in my timesheet', -20, 'high'],
  ['maria', 'Pick up mop heads from the warehouse', 3],
  ['maria', 'Show Tasha the new floor machine', 50],
  ['maria', 'Ask about a second badge for the Annex', null, 'low'],
  ['maria', 'Wash the microfiber cloths', -30, 'normal', true],
  ['jose', 'Revisar las almohadillas de la pulidora', 26],
  ['dana', 'Walk through Harbor Point with Joan', 27, 'high'],
  ['dana', 'Draft next week’s schedule', 5],
  ['priya', 'Call the broker about the liability renewal', 4, 'high'],
  ['alex', 'Review supply spending', 70],
];

const seedRfp = async (
  { seeder, people, time },
  [id, title, buyer, stage, days, est_value, bids],
) => {
  const rfp = await seeder.add('rfps', people.priya, {
    ...{ id, title, stage, est_value, owner_id: 'priya' },
    [buyer.includes(' ') ? 'prospect_name' : 'client_id']: buyer,
    issued_on: time.date(days - 25),
    due_at: time.onDay(days, 17),
    ...RFP_DETAILS[id]?.(time),
    ...worthOf(
      { est_value },
      bids.map(([status, amount]) => ({ status, amount })),
    ),
  });
  await Promise.all(
    bids.map(([status, amount], index) =>
      seeder.add(`${rfp.path}/bids`, people.priya, {
        id: `${id}-${index}`,
        status,
        amount,
        submitted_on: status === 'draft' ? null : time.date(days - 1),
      }),
    ),
  );
};

const seedFile = async ({ seeder, people, time }, { expires, room, ...file }) => {
  const expires_on = expires ? time.date(expires) : null;
  await seeder.addMedia('files', people.priya, {
    ...file,
    expires_on,
    field_visible: usualVisibilityOf(file),
    created_at: time.onDay(Math.min((expires ?? 355) - 365, -2), 10),
    mime: room ? PHOTO_TYPE : PDF_TYPE,
    bytes: await (room ? drawRoom(room, { isClean: true }) : writePdf({ ...file, expires_on })),
  });
};

const seedTask = (
  { seeder, people, time },
  [owner, title, hours, priority = 'normal', done = false],
) =>
  seeder.add('tasks', people[owner], {
    title,
    priority,
    done,
    due_at: hours && time.inHours(hours),
    done_at: done ? time.inHours(hours) : null,
  });

export const seedOffice = async (company) => {
  await Promise.all([
    ...RFPS.map((rfp) => seedRfp(company, rfp)),
    ...[...FILES, ...STAFF_FILES].map((file) => seedFile(company, file)),
    ...TASKS.map((task) => seedTask(company, task)),
  ]);
};
