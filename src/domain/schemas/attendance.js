// Input rules for a day's attendance.
import * as z from 'zod';

import { ATTENDANCE_STATUSES, MAX_HOURS_PER_DAY, MAX_OVERTIME_HOURS } from '../constants';
import {
    createDecimalSchema,
    createEnumSchema,
    dateSchema,
    idSchema,
    noteSchema,
    optionalIdSchema,
} from './fields';

const entrySchema = z.object({
    workerId: idSchema,
    status: createEnumSchema(ATTENDANCE_STATUSES),
    hours: createDecimalSchema(0, MAX_HOURS_PER_DAY, 'HOURS_OUT_OF_RANGE').optional(),
    overtimeHours: createDecimalSchema(0, MAX_OVERTIME_HOURS, 'OVERTIME_OUT_OF_RANGE')
        .nullish()
        .transform((overtimeHours) => overtimeHours ?? 0),
    projectId: optionalIdSchema,
    note: noteSchema,
    /** "Half at each": also turns the worker's full days at other sites into half days. */
    halvesOtherEntries: z.boolean().default(false),
});

const dayLogSchema = z.object({ isWeatherStoppage: z.boolean(), note: noteSchema });

export const dailyAttendanceSchema = z.object({
    siteId: idSchema,
    date: dateSchema,
    entries: z.array(entrySchema),
    dayLog: dayLogSchema.optional(),
});
