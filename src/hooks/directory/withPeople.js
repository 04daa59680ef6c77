/** Resolves with `write(personOf)` once all whom it asks for are read. With no signal, none is. */
export const withPeople = async (write, { reads, copy, link }) => {
  const lacking = new Set();
  const personOf = (id) => {
    const person = copy.find(`profiles/${id}`);
    if (id && !person) lacking.add(`profiles/${id}`);
    return person;
  };
  const draft = write(personOf);
  if (lacking.size === 0 || !link.get().online) return draft;
  await Promise.all([...lacking].map(reads.readRecord));
  return write(personOf);
};
