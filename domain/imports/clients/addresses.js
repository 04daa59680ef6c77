import { joined, plainDigitsOf, unlessNothing } from '../cells.js';

const STREET = /^(\d|p\.? ?o\.? box|calle|avenida)/i;
const ATTENTION = /^(attn|attention|c\/o)\b\D*$/i;

const zipOf = (cell) => plainDigitsOf(cell).replace(/^\d{3,4}$/, (zip) => zip.padStart(5, '0'));

// An address written as on an envelope starts with whom it is for. Above no street, a name is the place.
const linesOf = (address, names) => {
  const isAddressee = (line) => (names.includes(line) && !/^\d/.test(line)) || ATTENTION.test(line);
  return address
    .split('\n')
    .map((line) => line.trim())
    .filter(unlessNothing)
    .filter(
      (line, at, lines) =>
        !(isAddressee(line) && lines.slice(at + 1).some((later) => STREET.test(later))),
    )
    .map((line, at, lines) => (at < lines.length - 1 ? line.replace(/,$/, '') : line));
};

/** A row's address on one line, without the `names` that it is addressed to, unless `isVerbatim`. */
export const addressOf = (cells, { names, isVerbatim }) => {
  const { house, street, unit, spareAddress } = cells;
  const [city, state, zip] = [cells.city, cells.state, cells.zip].map(unlessNothing);
  // With no street, a suite alone is no address, but several further lines are.
  if (!unlessNothing(street) && !unit.includes('\n'))
    return joined(', ', ...linesOf(spareAddress, names));
  const lines = isVerbatim ? [street, unit] : linesOf(joined('\n', street, unit), names);
  const area = joined(' ', joined(', ', city, state), zipOf(zip));
  return joined(' ', house, joined(', ', ...lines, area));
};
