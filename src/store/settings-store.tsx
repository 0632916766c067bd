import { type ReactNode, useEffect, useRef, useState } from 'react';

import { DEFAULT_SETTINGS, parseSettings, serializeSettings, type Settings } from '@/lib/settings';

import { createRequiredContext } from './create-required-context';
import { useServices } from './services-store';

const STORAGE_KEY = 'settings';

interface SettingsStore {
  readonly settings: Settings;
  /** Applies `changes` at once, and rejects if they could not be stored. */
  readonly updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

const [SettingsContext, useSettings] = createRequiredContext<SettingsStore>('SettingsProvider');

export { useSettings };

/** Renders `children` only after the stored settings have loaded, so the first frame has the right theme. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStore } = useServices();
  const [settings, setSettings] = useState<Settings | null>(null);
  const latestSettings = useRef(DEFAULT_SETTINGS);

  useEffect(() => {
    void keyValueStore
      .getItem(STORAGE_KEY)
      .then(parseSettings, () => DEFAULT_SETTINGS)
      .then((storedSettings) => {
        latestSettings.current = storedSettings;
        setSettings(storedSettings);
      });
  }, [keyValueStore]);

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    latestSettings.current = { ...latestSettings.current, ...changes };
    setSettings(latestSettings.current);
    return keyValueStore.setItem(STORAGE_KEY, serializeSettings(latestSettings.current));
  }

  return settings && <SettingsContext value={{ settings, updateSettings }}>{children}</SettingsContext>;
}
