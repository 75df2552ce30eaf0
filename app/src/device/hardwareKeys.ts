/** A phone has only the keys on its screen. */
export const onHardwareKey = (_listener: (key: string) => void) => () => {};
