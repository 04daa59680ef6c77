import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/organisms/ConfirmSheet';
import { useSheet } from '#context/SheetContext';

/** Gives `confirm(key, facts)`, where the key holds a `title`, `body`, `yes` and perhaps `no`. */
export const useConfirm = () => {
  const { t, i18n } = useTranslation();
  const ask = useSheet();
  return (key, { danger, note, warning, ...facts } = {}) => {
    const parts = ['title', 'body', 'yes', 'no'].filter((part) =>
      i18n.exists(`${key}.${part}`, facts),
    );
    return ask(ConfirmSheet, {
      danger,
      note,
      warning,
      ...Object.fromEntries(parts.map((part) => [part, t(`${key}.${part}`, facts)])),
    });
  };
};
