import { useRoute } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { useEarlierDraft } from '#hooks/sync/useDraft';
import { useMediaIntake } from './useMediaIntake.js';

/**
 * Gives `collect(source)`, which puts the files that the user picks into a form's values through
 * `withFile(values, file)`. They are its draft's until the form closes, and then those that it did
 * not queue leave the disk.
 */
export const useCollectFiles = (withFile, { several = false } = {}) => {
  const { drafts } = useWorkspace();
  const route = useRoute();
  const { collect } = useMediaIntake();
  const { setValues } = useFormikContext();
  const earlier = useEarlierDraft(route);

  const takeArrivals = (restored) => {
    const files = drafts.takeArrivals(route);
    if (files.length > 0) setValues((values) => files.reduce(withFile, { ...values, ...restored }));
  };

  // Photos arrive before their form if Android ended the app while the camera was open. Formik's
  // values are those last drawn, which do not yet hold what the draft restores.
  const takeRecovered = useEffectEvent(() => takeArrivals(earlier.values));
  useEffect(() => takeRecovered(), []);

  const target = { route: { name: route.name, params: route.params } };
  return (source) => collect(source, () => takeArrivals(), { several, target });
};

/** A form field that holds a list of files. */
export const useAttachments = (name) => {
  const { values, setValues } = useFormikContext();
  const withFile = (current, file) => ({ ...current, [name]: [...current[name], file] });
  return {
    files: values[name],
    add: useCollectFiles(withFile, { several: true }),
    remove: (file) =>
      setValues((current) => ({
        ...current,
        [name]: current[name].filter((other) => other !== file),
      })),
  };
};
