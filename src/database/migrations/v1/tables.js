// Format version 1: the tables of records. Columns are camelCase, so a row needs no mapping.
// Dates are local YYYY-MM-DD text, `…At` columns are epoch milliseconds, and flags are 0 or 1.

const PAY_TERMS_COLUMNS = `
    payBasis TEXT NOT NULL CHECK (payBasis = 'daily' OR payBasis = 'hourly'),
    rateMinorUnits INTEGER NOT NULL CHECK (rateMinorUnits BETWEEN 0 AND 999999999),
    standardHours REAL NOT NULL CHECK (standardHours > 0 AND standardHours <= 24),
    overtimeMultiplier REAL NOT NULL CHECK (overtimeMultiplier BETWEEN 1 AND 3)`;

const AMOUNT_COLUMN = `
    amountMinorUnits INTEGER NOT NULL CHECK (amountMinorUnits BETWEEN 1 AND 99999999999)`;

// The composite key keeps a record's project within the record's site.
const PROJECT_CONSTRAINTS = `
    CHECK (projectId IS NULL OR siteId IS NOT NULL),
    FOREIGN KEY (siteId, projectId) REFERENCES projects (siteId, id)`;

export const TABLE_STATEMENTS = [
    `CREATE TABLE sites (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
        sortKey TEXT NOT NULL,
        client TEXT,
        addressNote TEXT,
        latitude REAL CHECK (latitude BETWEEN -90 AND 90),
        longitude REAL CHECK (longitude BETWEEN -180 AND 180),
        startDate TEXT NOT NULL,
        endDate TEXT CHECK (endDate >= startDate),
        status TEXT NOT NULL CHECK (status IN ('active', 'paused', 'finished', 'archived')),
        createdAt INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL,
        CHECK ((latitude IS NULL) = (longitude IS NULL))
    ) STRICT`,

    `CREATE TABLE projects (
        id TEXT PRIMARY KEY,
        siteId TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
        name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
        sortKey TEXT NOT NULL,
        status TEXT NOT NULL CHECK (status IN ('active', 'finished')),
        UNIQUE (siteId, id)
    ) STRICT`,

    `CREATE TABLE workers (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
        sortKey TEXT NOT NULL,
        searchText TEXT NOT NULL,
        type TEXT NOT NULL CHECK (type IN ('employee', 'subcontractor')),
        phone TEXT,
        defaultSiteId TEXT REFERENCES sites (id) ON DELETE SET NULL,
        isActive INTEGER NOT NULL CHECK (isActive IN (0, 1)),
        startDate TEXT NOT NULL,
        notes TEXT,
        openingBalanceMinorUnits INTEGER NOT NULL
    ) STRICT`,

    // A worker's first row starts at 2000-01-01, so every valid date has pay terms.
    `CREATE TABLE pay_terms (
        workerId TEXT NOT NULL REFERENCES workers (id) ON DELETE CASCADE,
        effectiveFrom TEXT NOT NULL,
        ${PAY_TERMS_COLUMNS},
        PRIMARY KEY (workerId, effectiveFrom)
    ) STRICT, WITHOUT ROWID`,

    `CREATE TABLE assignments (
        id TEXT PRIMARY KEY,
        workerId TEXT NOT NULL REFERENCES workers (id) ON DELETE CASCADE,
        siteId TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
        projectId TEXT,
        fromDate TEXT NOT NULL,
        toDate TEXT CHECK (toDate >= fromDate),
        ${PROJECT_CONSTRAINTS}
    ) STRICT`,
    'CREATE INDEX assignments_by_worker ON assignments (workerId, fromDate)',
    'CREATE INDEX assignments_by_site ON assignments (siteId, toDate)',

    // Rows are stored by worker and date, so that a worker's month is one sequential read.
    `CREATE TABLE attendance_entries (
        id TEXT NOT NULL UNIQUE,
        workerId TEXT NOT NULL REFERENCES workers (id),
        siteId TEXT NOT NULL REFERENCES sites (id),
        projectId TEXT,
        date TEXT NOT NULL,
        status TEXT NOT NULL CHECK (status IN ('full', 'half', 'overtime', 'absent', 'leave')),
        hours REAL NOT NULL CHECK (hours BETWEEN 0 AND 24),
        overtimeHours REAL NOT NULL CHECK (overtimeHours BETWEEN 0 AND 16),
        ${PAY_TERMS_COLUMNS},
        amountMinorUnits INTEGER NOT NULL CHECK (amountMinorUnits >= 0),
        note TEXT,
        PRIMARY KEY (workerId, date, siteId),
        ${PROJECT_CONSTRAINTS}
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX attendance_entries_by_date ON attendance_entries (date, siteId, status)',

    `CREATE TABLE day_logs (
        id TEXT PRIMARY KEY,
        siteId TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
        date TEXT NOT NULL,
        isWeatherStoppage INTEGER NOT NULL DEFAULT 0 CHECK (isWeatherStoppage IN (0, 1)),
        note TEXT,
        weatherCode INTEGER,
        maxTemperatureCelsius REAL,
        minTemperatureCelsius REAL,
        precipitationMm REAL,
        maxWindSpeedKmh REAL,
        weatherFetchedAt INTEGER,
        UNIQUE (siteId, date)
    ) STRICT`,

    `CREATE TABLE adjustments (
        id TEXT PRIMARY KEY,
        workerId TEXT NOT NULL REFERENCES workers (id),
        siteId TEXT REFERENCES sites (id),
        projectId TEXT,
        date TEXT NOT NULL,
        type TEXT NOT NULL CHECK (type IN ('bonus', 'deduction', 'lumpSum')),
        ${AMOUNT_COLUMN},
        signedAmountMinorUnits INTEGER AS (iif(type = 'deduction', -1, 1) * amountMinorUnits),
        reason TEXT NOT NULL,
        ${PROJECT_CONSTRAINTS}
    ) STRICT`,
    'CREATE INDEX adjustments_by_worker ON adjustments (workerId, date)',
    'CREATE INDEX adjustments_by_date ON adjustments (date)',

    `CREATE TABLE settlements (
        id TEXT PRIMARY KEY,
        workerId TEXT NOT NULL REFERENCES workers (id),
        periodFrom TEXT NOT NULL,
        periodTo TEXT NOT NULL CHECK (periodTo >= periodFrom),
        grossMinorUnits INTEGER NOT NULL,
        advancesMinorUnits INTEGER NOT NULL,
        paymentsMinorUnits INTEGER NOT NULL,
        netMinorUnits INTEGER NOT NULL
            CHECK (netMinorUnits = grossMinorUnits - advancesMinorUnits - paymentsMinorUnits),
        status TEXT NOT NULL CHECK (status IN ('open', 'paid')),
        createdAt INTEGER NOT NULL,
        UNIQUE (workerId, periodTo)
    ) STRICT`,
    "CREATE INDEX open_settlements ON settlements (workerId) WHERE status = 'open'",

    // `sequence` is the creation order. `effectiveDate` is the linked settlement's periodTo, or
    // else `date`. For a transfer, `method` is the account that the money leaves.
    `CREATE TABLE cash_transactions (
        sequence INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        type TEXT NOT NULL CHECK (type IN ('income', 'expense', 'advance', 'payment', 'transfer')),
        ${AMOUNT_COLUMN},
        signedAmountMinorUnits INTEGER AS (
            CASE type WHEN 'income' THEN 1 WHEN 'transfer' THEN 0 ELSE -1 END * amountMinorUnits
        ) STORED,
        date TEXT NOT NULL,
        effectiveDate TEXT NOT NULL CHECK (settlementId IS NOT NULL OR effectiveDate = date),
        method TEXT NOT NULL CHECK (method IN ('cash', 'bank')),
        category TEXT,
        siteId TEXT REFERENCES sites (id),
        projectId TEXT,
        workerId TEXT REFERENCES workers (id),
        settlementId TEXT REFERENCES settlements (id),
        note TEXT,
        searchText TEXT NOT NULL,
        CHECK ((workerId IS NOT NULL) = (type IN ('advance', 'payment'))),
        CHECK (settlementId IS NULL OR type = 'payment'),
        ${PROJECT_CONSTRAINTS}
    ) STRICT`,
    `CREATE INDEX cash_transactions_by_date
        ON cash_transactions (date, sequence, signedAmountMinorUnits)`,
    `CREATE INDEX cash_transactions_by_worker
        ON cash_transactions (workerId, effectiveDate) WHERE workerId IS NOT NULL`,
    `CREATE INDEX cash_transactions_by_worker_and_date
        ON cash_transactions (workerId, date) WHERE workerId IS NOT NULL`,
    `CREATE INDEX cash_transactions_by_effective_date
        ON cash_transactions (effectiveDate) WHERE workerId IS NOT NULL`,
    `CREATE INDEX cash_transactions_by_site
        ON cash_transactions (siteId, date) WHERE siteId IS NOT NULL`,
    `CREATE INDEX cash_transactions_by_settlement
        ON cash_transactions (settlementId) WHERE settlementId IS NOT NULL`,

    // `fireAt` is the local wall-clock time of the first occurrence, as YYYY-MM-DDTHH:mm.
    `CREATE TABLE reminders (
        id TEXT PRIMARY KEY,
        title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
        type TEXT NOT NULL CHECK (type IN ('payment', 'advance', 'attendance', 'other')),
        fireAt TEXT NOT NULL,
        repeat TEXT NOT NULL CHECK (repeat IN ('none', 'daily', 'weekly', 'monthly')),
        workerId TEXT REFERENCES workers (id) ON DELETE SET NULL,
        siteId TEXT REFERENCES sites (id) ON DELETE SET NULL,
        isEnabled INTEGER NOT NULL CHECK (isEnabled IN (0, 1)),
        acknowledgedAt INTEGER NOT NULL
    ) STRICT`,

    // `previousWorkerId` is set when an edit moves a record from one worker to another.
    `CREATE TABLE history_events (
        sequence INTEGER PRIMARY KEY,
        createdAt INTEGER NOT NULL,
        recordType TEXT NOT NULL CHECK (recordType IN (
            'entry', 'adjustment', 'cashTransaction', 'payTerms', 'openingBalance', 'settlement',
            'period'
        )),
        action TEXT NOT NULL CHECK (action IN ('edited', 'deleted', 'recalculated', 'reopened')),
        workerId TEXT REFERENCES workers (id) ON DELETE CASCADE,
        previousWorkerId TEXT REFERENCES workers (id) ON DELETE SET NULL,
        oldValues TEXT NOT NULL CHECK (json_valid(oldValues)),
        newValues TEXT CHECK (newValues IS NULL OR json_valid(newValues))
    ) STRICT`,
    'CREATE INDEX history_events_by_worker ON history_events (workerId)',
    'CREATE INDEX history_events_by_record_type ON history_events (recordType)',
    `CREATE INDEX history_events_by_previous_worker
        ON history_events (previousWorkerId) WHERE previousWorkerId IS NOT NULL`,

    // Facts about the ledger itself, with JSON values.
    `CREATE TABLE metadata (
        key TEXT PRIMARY KEY,
        value TEXT NOT NULL CHECK (json_valid(value))
    ) STRICT, WITHOUT ROWID`,
];
