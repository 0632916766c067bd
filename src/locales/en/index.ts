import { archimate } from './archimate';
import { browser } from './browser';
import { common } from './common';
import { exporting } from './exporting';
import { find } from './find';
import { home } from './home';
import { palette } from './palette';
import { properties } from './properties';
import { readErrors } from './read-errors';
import { settings } from './settings';
import { warnings } from './warnings';
import { workspace } from './workspace';

export const en = {
  common,
  archimate,
  home,
  readErrors,
  workspace,
  warnings,
  find,
  palette,
  browser,
  properties,
  exporting,
  settings,
} as const;
