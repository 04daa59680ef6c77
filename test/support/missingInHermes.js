/** Built-ins that Node and browsers have and the phones' engine lacks. */
export const MISSING_IN_HERMES = {
  arrayMethods: ['toSorted', 'toSpliced'],
  statics: {
    Array: ['fromAsync'],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  },
};
