import { useRoute } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { useMediaIntake } from './useMediaIntake.js';

/**
 * Gives `collect(source)`, which hands a form the files that the user picks. They are its draft's
 * until the form closes, and then those that it did not queue leave the disk.
 */
export const useCollectFiles = (onFile, { several = false } = {}) => {
  const { drafts } = useWorkspace();
  const route = useRoute();
  const { collect } = useMediaIntake();
  const takeArrivals = () => drafts.takeArrivals(route).forEach((file) => onFile(file));

  // A photo may have arrived before the form, if Android ended the app while the camera was open.
  const takeRecovered = useEffectEvent(takeArrivals);
  useEffect(() => takeRecovered(), []);

  const target = { route: { name: route.name, params: route.params } };
  return (source) => collect(source, takeArrivals, { several, target });
};

/** A form field that holds a list of files. */
export const useAttachments = (name) => {
  const { values, setValues } = useFormikContext();
  const change = (next) => setValues((current) => ({ ...current, [name]: next(current[name]) }));
  return {
    files: values[name],
    add: useCollectFiles((file) => change((files) => [...files, file]), { several: true }),
    remove: (file) => change((files) => files.filter((other) => other !== file)),
  };
};
