// Reads and writes the projects table.
import { getRowById, insertRows, updateRow } from './rows';

export function getProject(connection, projectId) {
    return getRowById(connection, 'projects', projectId);
}

/** Returns the site's projects, active ones first. */
export function listProjects(connection, siteId) {
    return connection.execute('SELECT * FROM projects WHERE siteId = ? ORDER BY status, sortKey', [
        siteId,
    ]);
}

export function insertProject(connection, project) {
    return insertRows(connection, 'projects', [project]);
}

export function updateProjectRow(connection, projectId, changes) {
    return updateRow(connection, 'projects', projectId, changes);
}
