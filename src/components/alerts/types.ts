import type { AlertPrefs, AlertPrefsChanges } from '../../types';

export interface PrefsSectionProps {
  prefs: AlertPrefs;
  onChange: (changes: AlertPrefsChanges) => void;
}
