import { AppState } from 'react-native';

export const lifecycle = {
  /** "inactive" is passed over: iOS reports it for its own prompts, Face ID among them. */
  onChange: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
