const withoutStamp = ({ thread_at, ...job }) => job;

/** A job was stamped when its thread moved. Phones now read each thread once, and then hear hints. */
export const threadStamps = { records: { tickets: withoutStamp, workOrders: withoutStamp } };
