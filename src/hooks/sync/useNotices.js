import { useApp, useStore } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { NOTE_LENGTH } from '#domain/input/fields';
import { rootOf } from '#domain/records/paths';
import { without } from '#domain/shared/values';
import { useCopy } from '#hooks/data/useSources';
import { typedTextOf } from '#i18n/describeChanges';
import { commentOperations } from '#repositories/comments';
import { createOperation } from '#sync/outbox/operations';
import { formPartsOf, remediesFor } from '#sync/outbox/remedies';

export const useNotices = () => useStore(useWorkspace().outbox.notices);

/** Some parts as a notice of their own. The rest stay when it is dealt with. */
const only = (parts) => ({ operations: parts.flatMap(({ operations }) => operations) });

const fitsInComment = (part) => {
  const { length } = typedTextOf(part);
  return length > 0 && length <= NOTE_LENGTH;
};

// A notice outlasts the copy, which a sign-out clears.
const useRead = (path) => {
  const { reads } = useWorkspace();
  return useCopy((copy) => copy.find(path) ?? reads.want(path));
};

/** What can be done about a notice. A way that cannot work is false. */
export const useNoticeActions = (notice) => {
  const { outbox, copy, user } = useWorkspace();
  const { lock, services } = useApp();
  const { clock, disk, fileViewer, newId } = services;
  const [{ path }] = notice.operations;
  const [root, record] = [useRead(rootOf(path)), useRead(path)];
  const find = (each) => [root, record].find((held) => held?.path === each) ?? copy.find(each);
  const { retry, reopen, comment } = remediesFor(notice, { find, user, now: clock.now() });
  const texts = comment.filter(fitsInComment);
  const asComment = (part) =>
    commentOperations.add({ user, newId }, { ...part.subject, path }, typedTextOf(part));

  return {
    isVisible: Boolean(root && !root.deleted),
    reopened: reopen[0],
    sendAgain: retry.length > 0 && (() => outbox.sendAgain(only(retry))),
    sendAsComment: texts.length > 0 && (() => outbox.sendAgain(only(texts), texts.map(asComment))),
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

  const [first] = notice.operations;
  const shown = formPartsOf(notice);
  return {
    values: Object.assign({}, ...shown.map(({ values }) => values)),
    save: async (values, saveForm) => {
      if (first.type === 'create') {
        // Under its old id, so that the photos and comments that fell with it go too.
        const { values: amended } = createOperation(user, first.path, {
          ...first.values,
          ...values,
        });
        await outbox.sendAgain(notice, [
          { ...first, values: amended },
          ...without(notice.operations, only(shown).operations),
        ]);
      } else {
        if ((await saveForm(values)) === false) return false;
        await outbox.dismiss(only(shown));
      }
      return first.path;
    },
  };
};
