import { describeChange } from '../../domain/changes/judging.js';
import { same } from '../../domain/shared/values.js';

const countIn = (contacts, contact) => contacts.filter((each) => same(each, contact)).length;

const extraIn = (contacts, others) =>
  contacts.find((contact) => countIn(contacts, contact) > countIn(others, contact)) ?? null;

/** A change held a client's whole list of contacts, of which its form had changed one. */
export const contacts = {
  operations: {
    clients: (operation) => {
      if (operation.action !== 'setContacts') return operation;
      const [wanted, seen] = [operation.values.contacts, operation.seen.contacts];
      const input = { contact: extraIn(wanted, seen), former: extraIn(seen, wanted) };
      return { ...operation, ...describeChange(operation, 'changeContact', input) };
    },
  },
};
