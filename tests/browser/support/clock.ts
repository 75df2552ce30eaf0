// Every test starts at one moment, so that no hour, weekday or date can change its course.
import {TEST_START} from '@field/server/testing/testServer';
import {clockShift, shiftClock} from '../../support/shiftClock';

/** Sets this process's clock to the start, from where it runs on. */
export const restartClock = () => shiftClock(TEST_START - new Date().getTime());

/** Gives a page or another process the same clock. */
export const clockScript = () => `(${shiftClock})(${clockShift()})`;

// Some tests work out their dates as they load.
restartClock();
