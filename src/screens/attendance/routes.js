import { DailyAttendanceScreen } from './daily/DailyAttendanceScreen';
import { EntryFormScreen } from './entry/EntryFormScreen';
import { AttendanceTableScreen } from './table/AttendanceTableScreen';

export const ATTENDANCE_ROUTES = {
    DailyAttendance: DailyAttendanceScreen,
    AttendanceTable: AttendanceTableScreen,
    EntryForm: EntryFormScreen,
};
