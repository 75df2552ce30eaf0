import {setTimeout as sleep} from 'node:timers/promises';

/**
 * A job that writes keeps each transaction under 100 ms, and awaits this between them. SQLite has
 * no queue for its one write lock: a process that has waited so long tries again every 25 ms.
 */
export const giveWay = () => sleep(30);
