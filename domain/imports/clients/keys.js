import { comparableOf } from '../../records/search.js';

const NUMBER_AND_STREET = /\b(\d+\w?) (?:(?:[nsew]|[ns][ew]|north|south|east|west) )?(\S+)/;

/** Equal for texts that differ only in case, accents and punctuation, unless that is all they are. */
export const textKeyOf = (text) => text && (comparableOf(text) || text);

const nameKeyOf = ({ name }) => textKeyOf(name);

// A spreadsheet drops the zeros at the start of a zip code.
const addressKeyOf = ({ address }) => comparableOf(address).replace(/\b0+(?=\d{3})/g, '');

export const clientKeyOf = nameKeyOf;

/** Equal for two sites of a client that are certainly the same. */
export const siteKeyOf = (site) => `${nameKeyOf(site)}|${addressKeyOf(site)}`;

/** Two sites that share one of these may be the same: any two of client, name and street agree. */
export const likenessesOf = (client, site) => {
  const address = addressKeyOf(site);
  const street = address.match(NUMBER_AND_STREET)?.slice(1).join(' ') ?? address;
  const [owner, name] = [client, site].map(nameKeyOf);
  return [`${owner}|${name}|`, `${owner}||${street}`, `|${name}|${street}`];
};
