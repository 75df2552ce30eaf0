import type {OpenSettings} from './settings.types';

export const openSettings: OpenSettings = async () => false;
