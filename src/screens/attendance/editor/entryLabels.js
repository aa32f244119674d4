// Words for an entry or a draft. `t` is the translator.
import { isWorkedStatus } from '../../../domain/attendance';

/** `8 h + 2 h overtime`, or null for an entry without worked hours. */
export function getHoursLabel(t, { status, hours, overtimeHours }) {
    if (!isWorkedStatus(status)) {
        return null;
    }
    return overtimeHours > 0
        ? t('attendance.hoursWithOvertime', { hours, overtimeHours })
        : t('common.hours', { hours });
}

/** `Half at Gebze Warehouse` */
export function getOtherEntryLabel(t, { status, siteName }) {
    return t('attendance.otherEntry', { status: t(`terms.attendanceStatus.${status}`), siteName });
}
