import { useEffect } from 'react';
import { useApp } from '#context/AppContext';
import { useStable } from '#hooks/data/useSources';
import { useErasedStaff } from '#hooks/directory/useDirectory';
import { removeWorkOf } from '#session/erasure';

/** Phones are shared, so whoever is signed in clears away what deleted people left behind. */
export const useErasure = () => {
  const { services } = useApp();
  const ids = useStable(useErasedStaff().records.map(({ id }) => id));
  useEffect(() => void removeWorkOf(services, ids).catch(services.report), [services, ids]);
};
