import type {ShowTrackingNotice} from './trackingNotice.types';

// A browser tracks only while its page is open, and shows its own location indicator.
export function registerTrackingService(): void {}

export const showTrackingNotice: ShowTrackingNotice = async () => 'notNeeded';

export async function hideTrackingNotice(): Promise<void> {}
