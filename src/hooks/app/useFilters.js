import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { same } from '#domain/shared/values';
import { useDebouncedText } from './useDebouncedText.js';

/** A list's filters and search, which start from its route's params when it has any. */
export const useFilters = (usual = {}) => {
  const { params } = useRoute();
  const [chosen, setChosen] = useState(params ?? usual);
  const [typed, setTyped] = useState('');
  const search = useDebouncedText(typed);

  const clear = () => {
    setChosen(usual);
    setTyped('');
  };

  // `due` comes only from Home's counts, and holds only with the filters that it came with.
  const setFilters = (values) => setChosen({ ...chosen, due: undefined, ...values });

  return {
    filters: { ...chosen, ...(search && { search }) },
    setFilters,
    setFilter: (name) => (value) => setFilters({ [name]: value }),
    searchBox: { value: typed, onChange: setTyped },
    onClearFilters: typed.trim() || !same(chosen, usual) ? clear : undefined,
  };
};
