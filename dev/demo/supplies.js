import { supplyListOf } from '../../domain/kinds/supplyItems.js';
import { CATEGORIES, SUPPLIES } from '../../domain/reporting/categories.js';

const ICE_MELT = { id: 'ice-melt', name: 'Ice melt, 50 lb', name_es: 'Sal para hielo, 50 lb' };

/** A ticket's fields, from quantities by item. */
export const requestFor = (quantities) => ({
  title: CATEGORIES[SUPPLIES].title,
  category: SUPPLIES,
  supplies: supplyListOf([ICE_MELT])
    .filter(({ id }) => quantities[id])
    .map(({ id, name, name_es }) => ({ item_id: id, name, name_es, quantity: quantities[id] })),
});

export const seedSupplyList = ({ seeder, people }) =>
  seeder.add('supplyItems', people.helen, ICE_MELT);
