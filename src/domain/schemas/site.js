// Input rules for sites and projects.
import * as z from 'zod';

import { SITE_STATUSES } from '../constants';
import { createEnumSchema, dateSchema, nameSchema, noteSchema, shortTextSchema } from './fields';

const locationSchema = z.object({
    latitude: z.number().min(-90, 'LOCATION_INVALID').max(90, 'LOCATION_INVALID'),
    longitude: z.number().min(-180, 'LOCATION_INVALID').max(180, 'LOCATION_INVALID'),
});

export const siteSchema = z
    .object({
        name: nameSchema,
        client: shortTextSchema,
        addressNote: noteSchema,
        location: locationSchema.nullable().default(null),
        startDate: dateSchema,
        endDate: dateSchema.nullable().default(null),
        status: createEnumSchema(SITE_STATUSES).default('active'),
    })
    .refine(({ startDate, endDate }) => endDate === null || startDate <= endDate, {
        error: 'END_BEFORE_START',
        path: ['endDate'],
    });

export const projectSchema = z.object({
    name: nameSchema,
    status: createEnumSchema(['active', 'finished']).default('active'),
});
