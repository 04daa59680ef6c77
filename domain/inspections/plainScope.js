// Each area's name and then its lines, in English and Spanish. They are worded as tasks, which a
// failure becomes.
const AREAS = [
  [
    ['Entrance and lobby', 'Entrada y vestíbulo'],
    ['Clean doors and glass', 'Limpiar puertas y vidrios'],
    ['Clean floors and mats', 'Limpiar pisos y tapetes'],
    ['Dust counters and seats', 'Sacudir mostradores y asientos'],
  ],
  [
    ['Offices', 'Oficinas'],
    ['Empty trash', 'Vaciar la basura'],
    ['Dust desks and sills', 'Sacudir escritorios y repisas'],
    ['Vacuum carpets', 'Aspirar las alfombras'],
  ],
  [
    ['Restrooms', 'Baños'],
    ['Clean toilets and urinals', 'Limpiar inodoros y mingitorios'],
    ['Clean sinks and mirrors', 'Limpiar lavabos y espejos'],
    ['Restock soap and paper', 'Reponer jabón y papel'],
    ['Mop floors', 'Trapear los pisos'],
  ],
  [
    ['Kitchen', 'Cocina'],
    ['Wipe counters and tables', 'Limpiar encimeras y mesas'],
    ['Clean the sink and appliances', 'Limpiar el fregadero y los aparatos'],
    ['Empty trash', 'Vaciar la basura'],
  ],
  [
    ['Halls and stairs', 'Pasillos y escaleras'],
    ['Clean floors and edges', 'Limpiar pisos y orillas'],
    ['Wipe rails and elevator doors', 'Limpiar pasamanos y elevadores'],
  ],
  [
    ['Supply closet', 'Cuarto de limpieza'],
    ['Label and close chemicals', 'Etiquetar y cerrar los químicos'],
    ['Clean and put away equipment', 'Limpiar y guardar el equipo'],
  ],
];

/** What is inspected in a building that has no scope of its own. */
export const PLAIN_SCOPE = {
  checklist: AREAS.flatMap((lines) =>
    lines.map(([text, text_es], at) => ({ id: text, text, text_es, is_heading: at === 0 })),
  ),
};
