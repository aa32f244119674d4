// The figures of loadAnalytics as rows. `details` are the lines below a row's title.

/** Returns the labour's whole percentage of the cost, or null where a share has no meaning. */
export function calculateLabourPercent({ labourMinorUnits, costMinorUnits }) {
    return labourMinorUnits < 0 || costMinorUnits <= 0
        ? null
        : Math.round((100 * labourMinorUnits) / costMinorUnits);
}

function getSiteName(t, site) {
    return site.siteName ?? t('common.noSite');
}

function describeAmounts(t, { formatShortMoney }, amountsByName) {
    return Object.entries(amountsByName).map(
        ([name, minorUnits]) => `${t(`analytics.${name}`)} ${formatShortMoney(minorUnits)}`,
    );
}

function getResultProps({ formatSignedMoney }, minorUnits) {
    const tone = minorUnits < 0 ? 'danger' : 'success';
    return {
        minorUnits,
        value: formatSignedMoney(minorUnits),
        valueTone: minorUnits === 0 ? undefined : tone,
    };
}

/** Titles are numbered, which ties a row to its bar when long names start alike. */
export function listCostRows(t, formatters, sites) {
    return sites
        .filter((site) => site.labourMinorUnits !== 0 || site.expensesMinorUnits !== 0)
        .map((site, index) => ({
            site,
            title: `${index + 1}. ${getSiteName(t, site)}`,
            details: describeAmounts(t, formatters, {
                labour: site.labourMinorUnits,
                expenses: site.expensesMinorUnits,
            }),
            minorUnits: site.costMinorUnits,
        }));
}

/** Newest first. `outgoingField` is costMinorUnits or expensesMinorUnits. */
export function listMonthRows(t, formatters, months, outgoingField) {
    const outgoingName = outgoingField === 'costMinorUnits' ? 'cost' : 'expenses';
    return [...months].reverse().map((figures) => ({
        title: formatters.formatMonth(figures.month),
        details: describeAmounts(t, formatters, {
            income: figures.incomeMinorUnits,
            [outgoingName]: figures[outgoingField],
        }),
        ...getResultProps(formatters, figures.incomeMinorUnits - figures[outgoingField]),
    }));
}

export function listLabourRows(t, totals) {
    const percent = calculateLabourPercent(totals);
    const formatPercent = (value) => (percent === null ? null : t('analytics.percent', { value }));
    return [
        {
            title: t('analytics.labour'),
            minorUnits: totals.labourMinorUnits,
            valueCaption: formatPercent(percent),
        },
        {
            title: t('analytics.expenses'),
            minorUnits: totals.expensesMinorUnits,
            valueCaption: formatPercent(100 - percent),
        },
        { title: t('analytics.cost'), minorUnits: totals.costMinorUnits, isTotal: true },
    ];
}

export function listResultRows(t, formatters, sites) {
    return sites.map((site) => ({
        site,
        title: getSiteName(t, site),
        details: describeAmounts(t, formatters, {
            income: site.incomeMinorUnits,
            cost: site.costMinorUnits,
        }),
        ...getResultProps(formatters, site.resultMinorUnits),
    }));
}

export function listPositionRows(t, position) {
    return [
        { title: t('home.cashBalance'), minorUnits: position.cashBalanceMinorUnits },
        {
            title: t('analytics.position.owedToWorkers'),
            minorUnits: -position.owedToWorkersMinorUnits,
        },
        {
            title: t('analytics.position.owedByWorkers'),
            minorUnits: position.owedByWorkersMinorUnits,
        },
        {
            title: t('analytics.position.net'),
            minorUnits: position.netMinorUnits,
            valueTone: position.netMinorUnits < 0 ? 'danger' : undefined,
            isTotal: true,
        },
    ];
}
