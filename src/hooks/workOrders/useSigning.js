import { isCounted } from '#domain/kinds/photos';
import { orderFingerprints } from '#domain/signatures/orders';
import { useActions } from '#hooks/data/useActions';
import { signatureOperations } from '#repositories/signatures';

/** Gives `sign(signature)`, for an order as this phone shows it. */
export const useSigning = (order, photoList, checklist) => {
  const { sign } = useActions(signatureOperations);
  return async (signature) => {
    const { more, readAll, records } = photoList;
    const photos = (more ? await readAll().catch(() => records) : records).filter(isCounted);
    return sign(order, { ...signature, covers: orderFingerprints({ order, checklist, photos }) });
  };
};
