import {setTimeout as sleep} from 'node:timers/promises';

/**
 * A job that writes keeps each transaction under 100 ms, and awaits this between them. SQLite has
 * no queue for its one write lock: a writer that waits tries again every 2 ms.
 */
export const giveWay = () => sleep(5);
