import { withIds } from '../jobs/checklist.js';

const section = ([text, text_es], tasks, frequency) => [
  { text, text_es, is_heading: true },
  ...tasks.map((task) => ({ text: task[0], text_es: task[1], is_heading: false, ...frequency })),
];

const FRIDAYS = { every: 'week', weekdays: [5] };
const weekly = (tasks) => section(['Weekly', 'Cada semana'], tasks, FRIDAYS);
const monthly = (tasks) => section(['Monthly', 'Cada mes'], tasks, { every: 'month' });
const quarterly = (tasks) => section(['Quarterly', 'Cada trimestre'], tasks, { every: 'quarter' });

const TRASH = ['Empty trash and replace liners', 'Vaciar la basura y cambiar las bolsas'];
const TOILETS = [
  'Clean and disinfect toilets and urinals',
  'Limpiar y desinfectar inodoros y urinarios',
];
const SINKS = ['Clean sinks, counters and mirrors', 'Limpiar lavabos, mostradores y espejos'];
const REFILL = ['Refill soap, towels and toilet paper', 'Reponer jabón, toallas y papel higiénico'];
const MOP = ['Mop the floor with disinfectant', 'Trapear el piso con desinfectante'];
const VACUUM = ['Vacuum carpets and mats', 'Aspirar alfombras y tapetes'];
const HANDLES = [
  'Disinfect door handles and light switches',
  'Desinfectar manijas e interruptores',
];
const VENTS = ['Dust vents and light fixtures', 'Sacudir rejillas de aire y lámparas'];
const BINS = ['Wash trash cans inside and out', 'Lavar los botes de basura por dentro y por fuera'];
const BASEBOARDS = ['Wipe baseboards and door frames', 'Limpiar zócalos y marcos de puertas'];
const SCRUB = ['Machine-scrub hard floors', 'Lavar a máquina los pisos duros'];

const RESTROOMS = section(['Restrooms', 'Baños'], [TOILETS, SINKS, REFILL, MOP]);
const LEAVING = section(
  ['Before you leave', 'Antes de salir'],
  [
    ['Rinse mops and tidy the closet', 'Enjuagar los trapeadores y ordenar el cuarto de limpieza'],
    ['Lights off, doors locked', 'Apagar las luces y cerrar con llave'],
  ],
);

const template = (id, name, name_es, sections) => ({
  id,
  name,
  name_es,
  checklist: withIds(sections.flat()),
});

/** The scopes that every company has from its first day. */
export const SHIPPED_TEMPLATES = [
  template('office', 'Office', 'Oficina', [
    section(
      ['Offices and halls', 'Oficinas y pasillos'],
      [
        TRASH,
        [
          'Wipe clear desks and tables, leaving papers alone',
          'Limpiar escritorios y mesas sin mover los papeles',
        ],
        HANDLES,
        ['Clean the entrance glass', 'Limpiar los vidrios de la entrada'],
        VACUUM,
      ],
    ),
    section(
      ['Break room', 'Comedor'],
      [
        [
          'Clean the sink, counters and tables',
          'Limpiar el fregadero, los mostradores y las mesas',
        ],
        ['Sweep and mop the floor', 'Barrer y trapear el piso'],
      ],
    ),
    RESTROOMS,
    weekly([
      ['Dust shelves, sills and picture frames', 'Sacudir estantes, repisas y cuadros'],
      ['Vacuum edges and under desks', 'Aspirar las orillas y debajo de los escritorios'],
      ['Clean inside the microwave', 'Limpiar el microondas por dentro'],
    ]),
    monthly([VENTS, BASEBOARDS, ['Vacuum fabric chairs', 'Aspirar las sillas de tela']]),
    quarterly([
      ['Wash inside windows and blinds', 'Lavar las ventanas por dentro y las persianas'],
      SCRUB,
    ]),
    LEAVING,
  ]),

  template('medical', 'Medical', 'Consultorio médico', [
    section(
      ['Waiting room and reception', 'Sala de espera y recepción'],
      [
        [
          'Disinfect chair arms, tables and the counter',
          'Desinfectar los brazos de las sillas, las mesas y el mostrador',
        ],
        HANDLES,
        VACUUM,
      ],
    ),
    section(
      ['Exam rooms', 'Salas de examen'],
      [
        ['Use fresh gloves and cloths in each room', 'Usar guantes y trapos limpios en cada sala'],
        [
          'Empty regular trash only. Do not touch red bags or sharps',
          'Vaciar solo la basura común. No tocar bolsas rojas ni objetos punzantes',
        ],
        [
          'Disinfect exam tables, keeping them wet as long as the label says',
          'Desinfectar las camillas y dejarlas húmedas el tiempo que indica la etiqueta',
        ],
        ['Disinfect sinks, faucets and counters', 'Desinfectar lavabos, llaves y mostradores'],
        ['Refill soap, sanitizer and towels', 'Reponer jabón, gel desinfectante y toallas'],
        [
          'Mop with disinfectant, from the far wall to the door',
          'Trapear con desinfectante, del fondo hacia la puerta',
        ],
      ],
    ),
    RESTROOMS,
    weekly([
      [
        'Disinfect cabinet fronts and the bases of exam tables',
        'Desinfectar el frente de los gabinetes y la base de las camillas',
      ],
      BINS,
    ]),
    monthly([
      [
        'Damp-wipe vents, lights and cabinet tops',
        'Limpiar con trapo húmedo rejillas, lámparas y encima de los gabinetes',
      ],
      BASEBOARDS,
    ]),
    quarterly([['Wash exam room walls', 'Lavar las paredes de las salas de examen'], SCRUB]),
    LEAVING,
  ]),

  template('restroom', 'Restroom', 'Baños', [
    section(
      ['Each restroom', 'Cada baño'],
      [
        [
          'Knock, and put out the wet floor sign',
          'Tocar la puerta y poner el letrero de piso mojado',
        ],
        TRASH,
        ['Empty and reline sanitary bins', 'Vaciar los botes sanitarios y ponerles bolsa'],
        REFILL,
        SINKS,
        [
          'Disinfect latches, grab bars and changing tables',
          'Desinfectar pasadores, barras de apoyo y cambiadores',
        ],
        TOILETS,
        MOP,
        ['Put the sign away once the floor is dry', 'Guardar el letrero cuando el piso esté seco'],
      ],
    ),
    weekly([
      ['Wash partitions and wall tile', 'Lavar las divisiones y los azulejos'],
      ['Pour water down the floor drains', 'Echar agua en los desagües del piso'],
      BINS,
    ]),
    monthly([
      ['Remove scale from faucets and bowls', 'Quitar el sarro de llaves y tazas'],
      ['Replace urinal screens', 'Cambiar las rejillas de los urinarios'],
      VENTS,
    ]),
    quarterly([
      ['Machine-scrub floor tile and grout', 'Lavar a máquina las losetas y las juntas del piso'],
    ]),
  ]),
];
