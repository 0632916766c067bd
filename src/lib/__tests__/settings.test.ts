import { expect, it } from 'vitest';

import { DEFAULT_SETTINGS, parseSettings, serializeSettings } from '../settings';

it('reads back what it stored', () => {
  const settings = { theme: 'dark', showGrid: true, showMinimap: false, lastRatingPromptVersion: '1.0.0' };
  expect(parseSettings(serializeSettings(settings))).toEqual(settings);
});

it.each([null, '', '{"theme":', '42'])('uses the defaults for the stored text %j', (storedText) => {
  expect(parseSettings(storedText)).toEqual(DEFAULT_SETTINGS);
});

it('keeps the valid fields beside an invalid one', () => {
  expect(parseSettings('{"theme":"sepia","showGrid":true}')).toEqual({ ...DEFAULT_SETTINGS, showGrid: true });
});
