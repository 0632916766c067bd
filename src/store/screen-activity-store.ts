import { createContext } from 'react';

/** False inside a route that stays mounted beneath another route. */
export const ScreenActivityContext = createContext(true);
