// Binds each use case to its context, so that callers write services.cash.addCashTransaction(input).
import { createStore } from 'zustand/vanilla';

import { createDatabase } from '../database/createDatabase';
import * as adjustments from './adjustments.service';
import * as analytics from './analytics.service';
import * as appLock from './appLock.service';
import * as assignments from './assignments.service';
import * as attendance from './attendance.service';
import * as attendanceTable from './attendanceTable.service';
import * as backup from './backup.service';
import * as cash from './cash.service';
import * as dashboard from './dashboard.service';
import * as history from './history.service';
import * as ledger from './ledger.service';
import * as location from './location.service';
import * as payroll from './payroll.service';
import * as payTerms from './payTerms.service';
import * as projects from './projects.service';
import * as reminders from './reminders.service';
import * as reports from './reports.service';
import * as reset from './reset.service';
import * as restore from './restore.service';
import * as settings from './settings.service';
import * as settlements from './settlements.service';
import * as sites from './sites.service';
import * as weather from './weather.service';
import * as workerProfile from './workerProfile.service';
import * as workers from './workers.service';

const SERVICE_MODULES = {
    adjustments,
    analytics,
    appLock,
    assignments,
    attendance,
    attendanceTable,
    backup,
    cash,
    dashboard,
    history,
    ledger,
    location,
    payroll,
    payTerms,
    projects,
    reminders,
    reports,
    reset,
    restore,
    settings,
    settlements,
    sites,
    weather,
    workerProfile,
    workers,
};

function mapValues(object, transform) {
    return Object.fromEntries(
        Object.entries(object).map(([key, value]) => [key, transform(value)]),
    );
}

/** Returns what every use case receives first: the adapters, the database and the settings. */
export function createServiceContext(adapters) {
    const settingsStore = createStore(() => ({
        settings: settings.getDefaultSettings(adapters),
        lastSiteId: null,
    }));
    return { ...adapters, database: createDatabase(), settingsStore };
}

export function createServices(context) {
    return mapValues(SERVICE_MODULES, (serviceModule) =>
        mapValues(serviceModule, (useCase) => useCase.bind(null, context)),
    );
}
