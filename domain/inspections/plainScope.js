// Each area's name and then its lines, in English and Spanish.
const AREAS = [
  [
    ['Entrance and lobby', 'Entrada y vestíbulo'],
    ['Doors and glass are clear', 'Puertas y vidrios sin manchas'],
    ['Floors and mats are clean', 'Pisos y tapetes limpios'],
    ['Counters and seats are dusted', 'Mostradores y asientos sin polvo'],
  ],
  [
    ['Offices', 'Oficinas'],
    ['Trash is emptied', 'Basura vaciada'],
    ['Desks and sills are dusted', 'Escritorios y repisas sin polvo'],
    ['Carpets are vacuumed', 'Alfombras aspiradas'],
  ],
  [
    ['Restrooms', 'Baños'],
    ['Toilets and urinals are clean', 'Inodoros y mingitorios limpios'],
    ['Sinks and mirrors are clean', 'Lavabos y espejos limpios'],
    ['Soap and paper are stocked', 'Jabón y papel surtidos'],
    ['Floors are mopped, with no odor', 'Pisos trapeados y sin olor'],
  ],
  [
    ['Kitchen', 'Cocina'],
    ['Counters and tables are wiped', 'Encimeras y mesas limpias'],
    ['Sink and appliances are clean', 'Fregadero y aparatos limpios'],
    ['Trash is emptied', 'Basura vaciada'],
  ],
  [
    ['Halls and stairs', 'Pasillos y escaleras'],
    ['Floors and edges are clean', 'Pisos y orillas limpios'],
    ['Rails and elevator doors are wiped', 'Pasamanos y elevadores limpios'],
  ],
  [
    ['Supply closet', 'Cuarto de limpieza'],
    ['Chemicals are labeled and closed', 'Químicos etiquetados y cerrados'],
    ['Equipment is clean and put away', 'Equipo limpio y guardado'],
  ],
];

/** What is inspected in a building that has no scope of its own. */
export const PLAIN_SCOPE = {
  checklist: AREAS.flatMap((lines) =>
    lines.map(([text, text_es], at) => ({ id: text, text, text_es, is_heading: at === 0 })),
  ),
};
