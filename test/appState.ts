import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { Emitter } from '../dev/standIns';
import { advanceTime } from './time';

const appStateChanges = new Emitter<AppStateStatus>();

/** Gives `AppState` the state of a new process, with no listener. */
export function resetAppState(appState: AppStateStatus): void {
  appStateChanges.removeAllListeners();
  AppState.currentState = appState;
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => ({
      remove: appStateChanges.addListener(listener),
    }));
}

export async function setAppState(appState: AppStateStatus): Promise<void> {
  AppState.currentState = appState;
  await act(() => appStateChanges.emit(appState));
  await advanceTime();
}
