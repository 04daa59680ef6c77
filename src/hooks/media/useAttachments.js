import { useRoute } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { useAttempt } from '#hooks/app/useFeedback';
import { useMediaIntake } from './useMediaIntake.js';

/**
 * Gives `collect(source)`, which hands a form the files that the user picks. They are its draft's
 * until the form closes, and then those that it did not queue leave the disk.
 */
export const useCollectFiles = (onFile, { several = false } = {}) => {
  const { drafts } = useWorkspace();
  const route = useRoute();
  const intake = useMediaIntake();
  const attempt = useAttempt();

  const take = async (file) => {
    await drafts.keep(route, { files: [...drafts.of(route).files, file.media] });
    onFile(file);
  };

  const collect = async (source) => {
    await drafts.keep(route, { isPicking: true });
    return intake
      .collect(source, take, { several })
      .finally(() => drafts.keep(route, { isPicking: false }));
  };

  // Android may have ended the app while the camera was open.
  const resume = useEffectEvent(
    () => drafts.of(route).isPicking && attempt(() => collect('interrupted')),
  );
  useEffect(() => void resume(), []);

  return collect;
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
