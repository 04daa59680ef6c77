import { groupBy } from '#domain/shared/values';

/**
 * A lost operation keeps its storage key and its input, and gains a `loss`. Those lost together
 * share a loss and make one notice, led by the operation that the server answered.
 */
export const noticesOf = (lostOperations) =>
  [...groupBy(lostOperations, ({ loss }) => loss.id).values()]
    .map((group) => {
      const operations = [...group].sort((a, b) => a.order - b.order);
      return { ...operations[0].loss, operations };
    })
    .sort((a, b) => b.at - a.at);
