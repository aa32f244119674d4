// A site's headcount and totals, as Home and the site screens show them.
import { listHeadcounts } from '../../database/assignments.repository';
import { EMPTY_SITE_TOTALS, listSiteTotals } from '../../database/summaries.repository';
import { MIN_DATE } from '../../domain/constants';
import { indexBy } from '../../utils/collections';

/** Returns `sites`, each with its `headcount` and its `totals` up to `today`. */
export async function addSiteFigures(connection, sites, today) {
    const totalRows = await listSiteTotals(connection, {
        period: { from: MIN_DATE, to: today },
        keys: ['siteId'],
        siteIds: sites.map((site) => site.id),
    });
    const totals = indexBy(totalRows, (row) => row.siteId);
    const headcounts = indexBy(
        await listHeadcounts(connection, ['siteId'], today),
        (row) => row.siteId,
    );
    return sites.map((site) => ({
        ...site,
        headcount: headcounts.get(site.id)?.headcount ?? 0,
        totals: totals.get(site.id) ?? EMPTY_SITE_TOTALS,
    }));
}
