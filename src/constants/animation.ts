import { Easing } from 'react-native-reanimated';

import { DurationMs } from './theme';

/** The timing of a sheet or a viewport that moves to a new position. */
export const MOVE_TIMING = { duration: DurationMs.move, easing: Easing.out(Easing.cubic) };
