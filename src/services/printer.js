import { printToFileAsync } from 'expo-print';

// iOS takes its margins from here, and Android from the page's own style.
const MARGIN = 43;

export const printer = {
  /** Resolves with the URI of a PDF in the cache. */
  toPdf: async (html) =>
    (
      await printToFileAsync({
        html,
        margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
      })
    ).uri,
};
