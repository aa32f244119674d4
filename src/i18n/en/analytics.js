export default {
    title: 'Analytics',
    export: 'Export site cost report',
    income: 'Income',
    labour: 'Labour',
    expenses: 'Expenses',
    cost: 'Cost',
    percent: '{{value}}%',
    axisUnit: {
        one: '{{value}}',
        thousand: '{{value}}K',
        million: '{{value}}M',
        billion: '{{value}}B',
    },
    totals: { income: 'Income', cost: 'Cost with wages', result: 'Difference' },
    empty: {
        title: 'Nothing to chart for this period',
        message: 'Charts appear once there is attendance, income or an expense.',
    },
    siteCost: {
        title: 'Cost by site',
        description: 'Bar chart of labour and expenses by site. The figures follow.',
        note: 'Labour is what workers earned, paid or not.',
        limitedNote: 'The {{limit}} highest costs. Labour is what workers earned, paid or not.',
    },
    monthly: {
        title: 'Income and expense by month',
        description: 'Line chart of income and expense by month. The figures follow.',
        withWages: 'With wages',
        withoutWages: 'Without wages',
        note: {
            cost: 'Cost is expenses plus wages earned. Opening cash and transfers are not counted.',
            expenses: 'Wages, advances, payments, opening cash and transfers are not counted.',
        },
    },
    labourShare: {
        title: 'Labour share of cost',
        description: 'Pie chart: labour is {{share}} of the cost.',
        note: 'Labour is wages, bonuses and lump-sum jobs, less deductions.',
        negativeNote: 'Deductions exceed wages in this period, so there is no share to draw.',
    },
    siteResult: { title: 'Income less cost by site' },
    position: {
        title: 'Overall position today',
        owedToWorkers: 'You owe workers',
        owedByWorkers: 'Workers owe you',
        net: 'Net position',
    },
};
