import { useNavigation } from '@react-navigation/native';

/** Gives `open(job)`, which shows its order or, if that has yet to be made, its repeating job. */
export const useOpenJob = () => {
  const navigation = useNavigation();
  return ({ isMade, id, series_id }) =>
    isMade
      ? navigation.navigate('Order', { id })
      : navigation.navigate('Series', { id: series_id });
};
