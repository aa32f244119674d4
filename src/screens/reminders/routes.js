import { ReminderFormScreen } from './ReminderFormScreen';
import { RemindersScreen } from './RemindersScreen';

export const REMINDER_ROUTES = { Reminders: RemindersScreen, ReminderForm: ReminderFormScreen };
