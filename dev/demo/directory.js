import { seedGuides } from './guides.js';

const withUsername = (username, invitation) => ({ email: null, username, invitation });

const STAFF = [
  ['maria', 'María Santos', 'field', 'Crew lead'],
  ['jose', 'José Muñoz', 'field', 'Floor technician', { language: 'es' }],
  ['tasha', 'Tasha Greene', 'field', 'Cleaner'],
  ['piotr', 'Piotr Nowak', 'field', 'Cleaner'],
  ['linh', 'Linh Tran', 'field', 'Day porter'],
  ['samuel', 'Samuel Okafor', 'field', 'Window technician'],
  ['carl', 'Carl Jensen', 'field', 'Cleaner', { active: false }],
  ['olga', 'Olga Petrenko', 'field', 'Cleaner', withUsername('olga.petrenko', 'accepted')],
  ['rosa', 'Rosa Delgado', 'field', 'Cleaner', withUsername('rosa.delgado', 'unsent')],
  ['wilmer', 'Wilmer Peña', 'field', 'Night porter', withUsername('wilmer.pena', 'sent')],
  ['nadia', 'Nadia Haddad', 'field', 'Cleaner', { invitation: 'unsent' }],
  ['dana', 'Dana Whitfield', 'supervisor', 'Night supervisor'],
  ['ruben', 'Rubén Ortega', 'supervisor', 'Area manager'],
  ['priya', 'Priya Raman', 'office', 'Contracts and bids'],
  ['helen', 'Helen Park', 'office', 'Office manager'],
  ['alex', 'Alex Brennan', 'admin', 'Operations director'],
];

const CLIENTS = [
  ['harbor', 'Harbor Point Offices', 'Joan Mercer'],
  ['elmwood', 'Elmwood Family Clinic', 'Nisha Patel'],
  ['prairie', 'Prairie State Credit Union', 'Tom Alvarez'],
  ['northfield', 'Northfield Charter School', 'Denise Carter'],
  ['ironworks', 'Ironworks Fitness', 'Mike Dolan'],
  ['kessler', 'Kessler & Boyd Law', 'Ruth Kessler'],
  ['calumet', 'Calumet Freight', 'Andre Wilson'],
  ['juniper', 'Juniper Lofts', 'Sofia Marino'],
];

const SITES = [
  ['harbor-tower', 'North Tower', '410 N Harbor Dr, Chicago, IL'],
  ['harbor-annex', 'Annex', '428 N Harbor Dr, Chicago, IL'],
  ['elmwood-main', 'Main clinic', '2215 Elmwood Ave, Evanston, IL'],
  ['prairie-loop', 'Loop branch', '88 W Adams St, Chicago, IL'],
  ['prairie-oak', 'Oak Park branch', '1040 Lake St, Oak Park, IL'],
  ['northfield-campus', 'Main campus', '5600 N Pulaski Rd, Chicago, IL'],
  ['ironworks-gym', 'West Loop gym', '1131 W Fulton St, Chicago, IL'],
  ['kessler-suite', 'Suite 1900', '33 N LaSalle St, Chicago, IL'],
  ['calumet-depot', 'Depot offices', '12200 S Torrence Ave, Chicago, IL'],
  ['juniper-lobby', 'Lobby and halls', '2750 N Juniper St, Chicago, IL'],
];

const HARBOR_CONTACTS = [
  { name: 'Luis Ferrer', position: 'Night security', phone: '(312) 555-0177', email: null },
];

const byId = async (adding) =>
  Object.fromEntries((await Promise.all(adding)).map((record) => [record.id, record]));

export const seedDirectory = async (seeder, time) => {
  const people = await byId(
    STAFF.map(([id, full_name, role, position, rest], index) =>
      seeder.addPerson({
        id,
        full_name,
        role,
        position,
        email: `${id}@lakeshore.example`,
        phone: `(773) 555-01${10 + index}`,
        ...rest,
      }),
    ),
  );
  await byId(
    CLIENTS.map(([id, name, contact_name], index) =>
      seeder.add('clients', people.priya, {
        ...{ id, name, contact_name },
        phone: `(312) 555-01${40 + index}`,
        email: `${contact_name.split(' ')[0].toLowerCase()}@${id}.example`,
        contacts: id === 'harbor' ? HARBOR_CONTACTS : [],
      }),
    ),
  );
  await seedGuides(seeder, people.dana, time);
  await byId(
    SITES.map(([id, name, address], index) =>
      seeder.add('sites', people.priya, {
        id,
        name,
        address,
        supervisor_id: index < 6 ? 'dana' : 'ruben',
        client_id: id.split('-')[0],
      }),
    ),
  );

  await seeder.set('deletionRequests/carl', {
    user_id: 'carl',
    status: 'pending',
    requested_at: time.hoursAgo(52),
    processed_at: null,
    reason: null,
  });
  await seeder.set('adminLog/invited', {
    action: 'invite',
    actor_id: 'alex',
    user_id: 'samuel',
    role: 'field',
    created_at: time.hoursAgo(200),
  });
  await seeder.set('adminLog/left', {
    action: 'deactivate',
    actor_id: 'alex',
    user_id: 'carl',
    role: null,
    created_at: time.hoursAgo(49),
  });
  return { people };
};

export const placeAt = (site_id) => ({ site_id, client_id: site_id.split('-')[0] });
