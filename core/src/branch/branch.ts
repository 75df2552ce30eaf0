import {z} from 'zod';

const branchSchema = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string().describe('ISO 3166-1 alpha-2, such as `IN`.'),
  currency: z.string().describe('ISO 4217, such as `INR`.'),
  timeZone: z.string().describe('An IANA zone, such as `Asia/Kolkata`.'),
});

/** A branch sets the phone, identifier, money and date formats, and what "today" means. */
export type Branch = z.output<typeof branchSchema>;

export const ROLES = ['officer', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const profileSchema = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  branchId: z.string(),
  centerIds: z.array(z.string()),
  branch: branchSchema,
});

/** The signed-in officer, as sent with a session. */
export type Profile = z.output<typeof profileSchema>;
