const withReportFields = (ticket) => ({ order_id: null, category: null, supplies: [], ...ticket });

export const reports = {
  records: { tickets: withReportFields },
  operations: {
    tickets: (operation) =>
      operation.type === 'create'
        ? { ...operation, values: withReportFields(operation.values) }
        : operation,
  },
};
