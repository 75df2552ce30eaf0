/** Each answer is undefined where the platform has no such thing. */
export type PhoneState = {
  /** Such as "Android 11". */
  system: string | undefined;
  freeBytes(): Promise<number | undefined>;
  /** Prompts if the system has no answer yet. */
  mayNotify(): Promise<boolean | undefined>;
  isBatteryRestricted(): Promise<boolean | undefined>;
};
