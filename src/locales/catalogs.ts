import type { Language } from '@/lib/language';

import type { Catalog } from './catalog';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { pt } from './pt';
import { uk } from './uk';

export const catalogs: Record<Language, Catalog> = { en, de, fr, uk, es, ja, pt };
