import { expect, it } from 'vitest';

import { getViewpointName } from '../item-names';
import { createTranslator } from '../translator';

const { t } = createTranslator('de');

it('translates the name of a standard viewpoint', () => {
  expect(getViewpointName('Application Usage', t)).toBe('Anwendungsnutzung');
});

it.each(['Security v1.2', 'constructor'])('keeps the name of the custom viewpoint "%s"', (name) => {
  expect(getViewpointName(name, t)).toBe(name);
});
