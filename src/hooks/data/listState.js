/** The state of several lists as that of one. */
export const stateOfAll = (lists) => ({
  isLoading: lists.some(({ isLoading }) => isLoading),
  isPartial: lists.some(({ isPartial }) => isPartial),
  hasFailed: lists.some(({ hasFailed }) => hasFailed),
  refresh: lists.find(({ refresh }) => refresh)?.refresh,
});
