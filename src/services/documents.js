import { getDocumentAsync } from 'expo-document-picker';

export const documents = {
  /** Resolves with `{ uri, name, mimeType }`, or with null if the user backs out. */
  choose: async () => (await getDocumentAsync()).assets?.[0] ?? null,
};
