import { groupBy, unique, without } from '#domain/shared/values';

/**
 * What was not saved. It also carries its first operation's loss: `id`, `outcome`, `reason`, `by`.
 * @typedef {object} Notice
 * @property {object[]} operations As they are stored, each with its input and its `loss`.
 * @property {object[]} causes The different verdicts among them.
 * @property {object[]} parts What to show: the operations, with those that edit the notice's record
 *   made into one that holds only the lost fields. Each has the `operations` that it stands for.
 */

const isEdit = ({ action }) => action === 'edit';

const savedFieldsOf = ({ fields, loss }) => without(fields, loss.fields ?? fields);

const lostValuesOf = (edit) =>
  Object.entries(edit.values).filter(([field]) => !savedFieldsOf(edit).includes(field));

/** A repeating job's edits each run `from` a day of their own, and one form shows one such day. */
export const shareForm = (a, b) => a.path === b.path && a.values.from === b.values.from;

const partsOf = (operations) =>
  operations.flatMap((operation) => {
    if (!isEdit(operation) || operation.path !== operations[0].path) {
      return { ...operation, operations: [operation] };
    }
    const edits = operations.filter((each) => isEdit(each) && shareForm(each, operation));
    const values = Object.fromEntries(edits.flatMap(lostValuesOf));
    const fields = unique(edits.flatMap((edit) => without(edit.fields, savedFieldsOf(edit))));
    return operation === edits[0] ? { ...operation, values, fields, operations: edits } : [];
  });

const causesOf = (operations) => {
  const losses = operations.map(({ loss }) => loss);
  return [
    ...groupBy(losses, ({ outcome, reason, by }) => [outcome, reason, by].join()).values(),
  ].map((alike) => ({ ...alike[0], fields: unique(alike.flatMap(({ fields }) => fields ?? [])) }));
};

/**
 * Operations that fell together share a loss, and so a notice. So do all the lost changes to one
 * record, whenever they were lost.
 * @returns {Notice[]} The latest first.
 */
export const noticesOf = (lostOperations) => {
  const inOrder = [...lostOperations].sort((a, b) => a.order - b.order);
  const byLoss = groupBy(inOrder, ({ loss }) => loss.id);
  const topicOf = ({ loss }) => {
    const [{ type, path }] = byLoss.get(loss.id);
    return type === 'change' || type === 'update' ? path : loss.id;
  };
  return [...groupBy(inOrder, topicOf).values()]
    .map((operations) => ({
      ...operations[0].loss,
      at: Math.max(...operations.map(({ loss }) => loss.at)),
      operations,
      causes: causesOf(operations),
      parts: partsOf(operations),
    }))
    .sort((a, b) => b.at - a.at);
};
