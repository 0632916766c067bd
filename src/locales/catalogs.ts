import { en } from './en';

export const catalogs = { en };
