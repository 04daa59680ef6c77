import { useApp, useStore } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { rootOf } from '#domain/records/paths';
import { useCopy } from '#hooks/data/useSources';
import { commentOperations } from '#repositories/comments';
import { createOperation } from '#sync/outbox/operations';

export const useNotices = () => useStore(useWorkspace().outbox.notices);

/** What can be done about a notice. A way that does not apply to it is null. */
export const useNoticeActions = (notice) => {
  const { outbox, user } = useWorkspace();
  const { lock, services } = useApp();
  const { disk, fileViewer, newId } = services;
  const notes = notice.operations.filter(({ values }) => values.resolution_note);
  const asComment = ({ path, subject, values }) =>
    commentOperations.add({ user, newId }, { ...subject, path }, values.resolution_note);

  return {
    isVisible: useCopy((copy) => {
      const record = copy.find(rootOf(notice.operations[0].path));
      return Boolean(record && !record.deleted);
    }),
    sendAgain: notice.outcome === 'refused' ? () => outbox.sendAgain(notice) : null,
    sendAsComment:
      notes.length > 0 && notice.operations[0].type === 'change'
        ? () => outbox.sendAgain(notice, notes.map(asComment))
        : null,
    share: ({ media, values }) =>
      lock.withoutLocking(async () => fileViewer.share(await disk.uriOf(media), values)),
    dismiss: () => outbox.dismiss(notice),
  };
};

/** The input kept in a notice, for its form: the `values`, and `save`, which wraps the form's own. */
export const useNoticeDraft = (id) => {
  const { outbox, user } = useWorkspace();
  const notice = useNotices().list.find((each) => each.id === id);
  if (!notice) return { values: null, save: (values, saveForm) => saveForm(values) };

  const [first, ...followers] = notice.operations;
  const edits = followers.filter(({ path, action }) => path === first.path && action === 'edit');
  return {
    values: Object.assign({}, first.values, ...edits.map(({ values }) => values)),
    save: async (values, saveForm) => {
      if (first.type === 'create') {
        // Under its old id, so that the photos and comments that fell with it go too.
        const { values: amended } = createOperation(user, first.path, {
          ...first.values,
          ...values,
        });
        await outbox.sendAgain(notice, [
          { ...first, values: amended },
          ...followers.filter((later) => !edits.includes(later)),
        ]);
      } else {
        if ((await saveForm(values)) === false) return false;
        await outbox.dismiss(notice);
      }
      return first.path;
    },
  };
};
