import { array, number, object } from 'yup';
import * as field from '../input/fields.js';
import { sumOf } from '../shared/sums.js';
import { groupBy } from '../shared/values.js';
import { SUPPLIES } from './categories.js';

/**
 * One item on a supply request. It keeps the item's names, so that it reads the same later.
 * @typedef {{ item_id: string, name: string, name_es: ?string, quantity: number }} Supply
 */

const ITEM_NAME_LENGTH = 60;
export const LARGEST_QUANTITY = 99;
const MOST_SUPPLIES = 50;
const MOST_ASKED = 200;

export const itemNames = {
  name: field.requiredText(ITEM_NAME_LENGTH),
  name_es: field.text(ITEM_NAME_LENGTH),
};

const supplySchema = object({
  item_id: field.reference().required(),
  ...itemNames,
  quantity: number().required().integer().min(1).max(LARGEST_QUANTITY),
})
  .required()
  .noUnknown();

export const suppliesField = array(supplySchema)
  .transform((supplies) => supplies ?? [])
  .required()
  .max(MOST_SUPPLIES, { key: 'tooMany', max: MOST_SUPPLIES })
  .test(
    'some',
    { key: 'supplies' },
    (supplies = [], { parent, options }) =>
      supplies.length > 0 || (parent.category ?? options.context?.category) !== SUPPLIES,
  )
  .default([]);

export const isSupplyRequest = (ticket) => ticket?.category === SUPPLIES;

/** Rules cannot look inside a list, so anything in it that is not a Supply is passed over. */
export const suppliesOf = (ticket) =>
  isSupplyRequest(ticket)
    ? ticket.supplies.filter((supply) => supplySchema.isValidSync(supply, { strict: true }))
    : [];

/** What some tickets ask for, as one Supply an item, with the `tickets` that do. Most first. */
export const sumByItem = (tickets) => {
  const asked = tickets.flatMap((ticket) =>
    suppliesOf(ticket).map((supply) => ({ supply, ticket })),
  );
  return [...groupBy(asked, ({ supply }) => supply.item_id).values()]
    .map((alike) => ({
      ...alike[0].supply,
      quantity: sumOf(alike, ({ supply }) => supply.quantity),
      tickets: alike.map(({ ticket }) => ticket),
    }))
    .sort((a, b) => b.quantity - a.quantity || (a.item_id < b.item_id ? -1 : 1));
};

/** The same for each building, as its `supplies` and `tickets`. The longest waiting is first. */
export const sumByBuilding = (tickets) =>
  [
    ...groupBy(
      tickets.filter(isSupplyRequest).sort((a, b) => a.tapped_at - b.tapped_at),
      ({ site_id, client_id }) => site_id ?? client_id ?? '',
    ),
  ].map(([id, there]) => ({ id, tickets: there, supplies: sumByItem(there) }));

/** Which items some open tickets ask for, and when they last did. */
export const askedIn = (tickets) =>
  sumByItem(tickets)
    .slice(0, MOST_ASKED)
    .map(({ item_id, tickets: asking }) => ({
      item_id,
      at: Math.max(...asking.map(({ tapped_at }) => tapped_at)),
    }));
