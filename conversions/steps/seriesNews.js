export const seriesNews = {
  records: {
    workOrders: ({ echo, ...order }) =>
      echo === undefined ? order : { ...order, announced_with: echo },
  },
};
