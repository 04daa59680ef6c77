import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { useMediaIntake } from './useMediaIntake.js';

/** Collects files for a form. When the form closes, those that it did not queue leave the disk. */
export const useCollectFiles = () => {
  const { outbox } = useWorkspace();
  const { collect, drop } = useMediaIntake();
  const [collected] = useState(() => new Set());

  useEffect(
    () => () => [...collected].filter(({ media }) => !outbox.holdsFile(media)).forEach(drop),
    [collected, outbox, drop],
  );

  return (source, onFile, options) => {
    const take = (file) => {
      collected.add(file);
      onFile(file);
    };
    return collect(source, take, options);
  };
};

/** A form field that holds a list of files. */
export const useAttachments = (name) => {
  const { values, setValues } = useFormikContext();
  const collect = useCollectFiles();
  const change = (next) => setValues((current) => ({ ...current, [name]: next(current[name]) }));
  return {
    files: values[name],
    add: (source) =>
      collect(source, (file) => change((files) => [...files, file]), { several: true }),
    remove: (file) => change((files) => files.filter((other) => other !== file)),
  };
};
