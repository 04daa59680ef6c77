const MOST_ANSWERS = 5000;

/** Keeps the answers of a slow, pure function of strings and numbers. */
export const remembering = (work) => {
  const answers = new Map();
  return (...inputs) => {
    const key = inputs.join(' ');
    if (!answers.has(key)) {
      if (answers.size === MOST_ANSWERS) answers.clear();
      answers.set(key, work(...inputs));
    }
    return answers.get(key);
  };
};

/** The same for work on one object that never changes. The answer lasts as long as the object. */
export const oncePerObject = (work) => {
  const answers = new WeakMap();
  return (object) => {
    if (!answers.has(object)) answers.set(object, work(object));
    return answers.get(object);
  };
};
