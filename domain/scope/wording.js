/** A line's `text`, or another of a record's fields, in Spanish if its reader wants that and it has it. */
export const wordingOf = (record, language, name = 'text') => {
  const translation = record[`${name}_${language}`];
  return (typeof translation === 'string' && translation) || record[name];
};

export const languageSpokenBy = (t) => t('common:locale').split('-')[0];
