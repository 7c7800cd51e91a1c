import { AppState } from 'react-native';
import { createStore } from 'zustand';

export type ForegroundStore = ReturnType<typeof createForegroundStore>;

export function createForegroundStore() {
  const store = createStore(() => ({
    isForeground: AppState.currentState === 'active',
  }));

  // iOS reports 'inactive' behind system prompts and in the app switcher, which is neither state.
  AppState.addEventListener('change', appState => {
    if (appState === 'active' || appState === 'background') {
      store.setState({ isForeground: appState === 'active' });
    }
  });

  return store;
}
