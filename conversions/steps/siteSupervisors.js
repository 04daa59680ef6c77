export const siteSupervisors = {
  records: { sites: (site) => ({ supervisor_id: null, ...site }) },
  operations: {
    sites: (operation) =>
      operation.type === 'create'
        ? { ...operation, values: { ...operation.values, supervisor_id: null } }
        : operation,
  },
};
