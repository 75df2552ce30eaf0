import type {PhoneState} from './phoneState.types';

export const phoneState: PhoneState = {
  system: undefined,
  async freeBytes() {
    const {quota, usage = 0} = await navigator.storage.estimate();
    return quota && quota - usage;
  },
  mayNotify: async () => undefined,
  isBatteryRestricted: async () => undefined,
};
