/** A branch sets the phone, identifier, money and date formats, and what "today" means. */
export type Branch = {
  id: string;
  name: string;
  /** ISO 3166-1 alpha-2, such as `IN`. */
  country: string;
  /** ISO 4217, such as `INR`. */
  currency: string;
  /** An IANA zone, such as `Asia/Kolkata`. */
  timeZone: string;
};

export const ROLES = ['officer', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The signed-in person, as the server sends her with a session. */
export type Profile = {
  id: string;
  name: string;
  role: Role;
  branchId: string;
  centerIds: string[];
  branch: Branch;
};
