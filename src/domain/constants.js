// Enumerations and limits that the rules, the forms and the reports share.

export const LOCALES = ['tr', 'en'];
export const SITE_STATUSES = ['active', 'paused', 'finished', 'archived'];
export const WORKER_TYPES = ['employee', 'subcontractor'];
export const PAY_BASES = ['daily', 'hourly'];
export const ATTENDANCE_STATUSES = ['full', 'half', 'overtime', 'absent', 'leave'];
export const ADJUSTMENT_TYPES = ['bonus', 'deduction', 'lumpSum'];
export const CASH_TRANSACTION_TYPES = ['income', 'expense', 'advance', 'payment', 'transfer'];
export const WORKER_CASH_TYPES = ['advance', 'payment'];
export const PAYMENT_METHODS = ['cash', 'bank'];
export const REMINDER_TYPES = ['payment', 'advance', 'attendance', 'other'];
export const REMINDER_REPEATS = ['none', 'daily', 'weekly', 'monthly'];

/** Built-in categories are stored as these keys and translated; any other category is user text. */
export const CASH_CATEGORIES = {
    income: ['@progressPayment', '@clientAdvance', '@sale', '@capital'],
    expense: ['@materials', '@equipment', '@transport', '@fuel', '@meals', '@lodging', '@taxes'],
};
/** Income in this category counts in the cash balance, and not in charts or site income. */
export const OPENING_CASH_CATEGORY = '@openingCash';

export const DEFAULT_STANDARD_HOURS = 8;
export const DEFAULT_OVERTIME_MULTIPLIER = 1.5;

/** The rows that a long list loads at a time. */
export const PAGE_ROW_COUNT = 50;

export const MAX_AMOUNT_MINOR_UNITS = 99_999_999_999;
export const MAX_RATE_MINOR_UNITS = 999_999_999;
export const MAX_HOURS_PER_DAY = 24;
export const MAX_OVERTIME_HOURS = 16;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_IMPORTED_WORKER_COUNT = 1000;
export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2100-12-31';
