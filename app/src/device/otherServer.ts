/** The phone app talks to any server from where it is. */
export function openOtherServer(_serverUrl: string): void {}
