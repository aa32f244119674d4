// Exports: reports as PDF, XLSX or text, written to the cache and handed to the share sheet.
// A request is `{ type, format, period, siteId, projectId, workerId, cashType }`.
import { getProject } from '../database/projects.repository';
import { getSite } from '../database/sites.repository';
import { getWorker } from '../database/workers.repository';
import { LedgerError } from '../domain/errors';
import { validateInput } from '../domain/schemas/fields';
import { reportRequestSchema } from '../domain/schemas/report';
import { createHeading } from '../reports/heading';
import { renderStatementText } from '../reports/renderStatementText';
import { createReportLocale } from '../reports/reportLocale';
import { loadStatement, openReportSource } from './reports/reportSources';
import { FILE_FORMATS, getFileCount, writeReportFiles } from './reports/writeReportFiles';

function getReportLocale({ settingsStore }) {
    return createReportLocale(settingsStore.getState().settings);
}

function createNothingToExportError({ type, period }) {
    return new LedgerError(
        'NOTHING_TO_EXPORT',
        `type=${type} has no rows in period ${period.from}..${period.to}`,
    );
}

function loadFilterNames({ database }, { siteId, projectId, workerId }) {
    return database.runExclusive(async (connection) => ({
        site: siteId && (await getSite(connection, siteId)).name,
        project: projectId && (await getProject(connection, projectId)).name,
        worker: workerId && (await getWorker(connection, workerId)).name,
    }));
}

/** Returns the `rowCount` and `fileCount` that exportReport would write. */
export async function planExport(context, input) {
    const request = validateInput(reportRequestSchema, input);
    const { rowCount } = await openReportSource(context, getReportLocale(context), request);
    return { rowCount, fileCount: getFileCount(request.format, rowCount) };
}

/**
 * Writes the report and opens the share sheet. Resolves with `{ paths, isShared }`. Throws
 * NOTHING_TO_EXPORT, or EXPORT_CANCELLED once `signal` is aborted. `onProgress` receives
 * `{ readRowCount, rowCount, writtenFileCount, fileCount }`.
 */
export async function exportReport(context, input, options = {}) {
    const request = validateInput(reportRequestSchema, input);
    const locale = getReportLocale(context);
    const source = await openReportSource(context, locale, request);
    if (source.rowCount === 0) {
        throw createNothingToExportError(request);
    }
    const heading = createHeading(locale, {
        request,
        period: source.period,
        names: await loadFilterNames(context, request),
        createdAt: context.clock.getNow(),
    });
    const { format } = request;
    const paths = await writeReportFiles(context, { locale, heading, source, format }, options);
    const isShared = await context.shareSheet.shareFiles({
        paths,
        mimeType: FILE_FORMATS[format].mimeType,
        title: heading.baseName,
    });
    return { paths, isShared };
}

/** Shares the worker's statement as plain text. Resolves with `{ isShared }`. */
export async function shareStatementText(context, { workerId, period }) {
    const input = { type: 'workerStatement', workerId, period };
    const request = validateInput(reportRequestSchema, input);
    const statement = await loadStatement(context, request);
    if (!statement) {
        throw createNothingToExportError(request);
    }
    const text = renderStatementText(getReportLocale(context), statement);
    return { isShared: await context.shareSheet.shareText(text) };
}

/** Runs at launch, not after sharing, because the receiving app reads the file later. */
export function purgeExports({ fileStore }) {
    return fileStore.removeExports();
}
