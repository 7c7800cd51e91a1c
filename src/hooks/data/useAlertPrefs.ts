import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../contexts';
import { overlayPrefsEdits } from '../../services';
import type { AlertPrefs } from '../../types';
import { useServerData, type ServerData } from './useServerData';

/** Returns the preferences with queued edits overlaid. */
export function useAlertPrefs(): ServerData<AlertPrefs> {
  const { cache, editQueue } = useServices();
  const edits = useStore(editQueue.store, state => state.edits);
  const query = useQuery({
    ...cache.queries.prefs,
    select: prefs => overlayPrefsEdits(prefs, edits),
  });
  return useServerData('prefs', query);
}
