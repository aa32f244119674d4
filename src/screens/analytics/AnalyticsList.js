// The charts, each followed by its figures. It is one list, since sites and months are unbounded.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyView, GroupedList, MetricsPanel } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';
import { AmountRow } from '../earnings/AmountRow';
import {
    listCostRows,
    listLabourRows,
    listMonthRows,
    listPositionRows,
    listResultRows,
} from './analyticsRows';
import { FigureDetails } from './FigureDetails';
import { LabourShareChart } from './LabourShareChart';
import { MonthlyChart } from './MonthlyChart';
import { SiteCostChart } from './SiteCostChart';

export function AnalyticsList({ analytics, includesLabour, onIncludesLabourChange }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatters = useFormatters();
    const { totals, sites, months, position } = analytics;
    const costRows = listCostRows(t, formatters, sites);
    const outgoingField = includesLabour ? 'costMinorUnits' : 'expensesMinorUnits';

    const sections = [
        costRows.length > 0 && {
            name: 'siteCost',
            chart: <SiteCostChart rows={costRows} />,
            rows: costRows,
        },
        months.length > 0 && {
            name: 'monthly',
            chart: (
                <MonthlyChart
                    months={months}
                    outgoingField={outgoingField}
                    includesLabour={includesLabour}
                    onIncludesLabourChange={onIncludesLabourChange}
                />
            ),
            rows: listMonthRows(t, formatters, months, outgoingField),
        },
        costRows.length > 0 && {
            name: 'labourShare',
            chart: <LabourShareChart totals={totals} />,
            rows: listLabourRows(t, totals),
        },
        { name: 'siteResult', rows: listResultRows(t, formatters, sites) },
        { name: 'position', rows: listPositionRows(t, position) },
    ].filter(Boolean);
    const items = sections.flatMap(({ name, chart, rows }) => [
        ...(chart ? [{ id: name, sectionName: name, chart }] : []),
        ...rows.map((row, index) => ({ id: `${name}-${index}`, sectionName: name, row })),
    ]);

    function renderRow({ site, details, ...row }) {
        const openSite = () => navigation.navigate('SiteDetail', { siteId: site.siteId });
        return (
            <AmountRow
                subtitle={details ? <FigureDetails details={details} /> : null}
                onPress={site?.siteId ? openSite : null}
                {...row}
            />
        );
    }

    const metrics = ['income', 'cost', 'result'].map((name) => ({
        label: t(`analytics.totals.${name}`),
        value: formatters.formatShortMoney(totals[`${name}MinorUnits`]),
        tone: name === 'result' && totals.resultMinorUnits < 0 ? 'danger' : undefined,
    }));
    const emptyView = (
        <EmptyView
            icon="bar-chart-2"
            title={t('analytics.empty.title')}
            message={t('analytics.empty.message')}
            action={{
                label: t('home.addTransaction'),
                onPress: () => navigation.navigate('CashTransactionForm'),
            }}
        />
    );
    return (
        <GroupedList
            items={items}
            getItemType={(item) => (item.chart ? item.sectionName : 'row')}
            getSectionTitle={(item) => t(`analytics.${item.sectionName}.title`)}
            renderRow={(item) => item.chart ?? renderRow(item.row)}
            header={months.length > 0 ? <MetricsPanel metrics={metrics} /> : emptyView}
        />
    );
}
