import {z} from 'zod';
import {ROLES} from './branch';
import {type Entity, ofBranch} from '../records/entity';
import {nameField, type Stored} from '../records/fields';

export const officerSchema = z.object({name: nameField, role: z.enum(ROLES), active: z.boolean()});

export type Officer = Stored<typeof officerSchema>;

/** Phones only read officers: managing one involves a password, so it is done online. */
export const officer: Entity<Officer> = {schema: officerSchema, parent: ofBranch, rights: {}};
