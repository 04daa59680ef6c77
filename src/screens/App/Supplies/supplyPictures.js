const PICTURES = new Map([
  ['liners', 'remove'],
  ['towels', 'towels'],
  ['toilet-paper', 'toiletPaper'],
  ['soap', 'soap'],
  ['disinfectant', 'disinfectant'],
  ['glass-cleaner', 'spray'],
  ['floor-cleaner', 'jug'],
  ['bowl-cleaner', 'toilet'],
  ['gloves', 'hand'],
  ['mop-heads', 'broom'],
]);

export const pictureOf = (itemId) => PICTURES.get(itemId) ?? 'supplies';
