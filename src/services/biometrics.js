import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

export const biometrics = {
  isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
  /** The phone's passcode is accepted too, so a wet finger locks nobody out. */
  confirm: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
