import * as v from 'valibot';

export const THEME_SETTINGS = ['terracotta', 'light', 'dark', 'system'] as const;

const SCHEMA_VERSION = 1;

// Each field falls back alone, so one invalid value does not reset the others.
const SettingsSchema = v.object({
  theme: v.fallback(v.picklist(THEME_SETTINGS), 'terracotta'),
  showGrid: v.fallback(v.boolean(), false),
  showMinimap: v.fallback(v.boolean(), true),
  lastRatingPromptVersion: v.fallback(v.nullable(v.string()), null),
});

/** The language is not here: the operating system's per-app locale stores it. */
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.getFallbacks(SettingsSchema);

export function parseSettings(storedText: string | null): Settings {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), SettingsSchema), storedText);
  return result.success ? result.output : DEFAULT_SETTINGS;
}

export function serializeSettings(settings: Settings): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...settings });
}
