// Sample ledgers for the preview, written through the services. They span the two months before
// today's and today's own: the first is paid, and the second awaits its payroll run.
import { OPENING_CASH_CATEGORY } from '../src/domain/constants';
import {
    getMonth,
    getMonthPeriod,
    getToday,
    getWeekday,
    listDates,
    shiftDate,
    shiftMonth,
    SUNDAY,
} from '../src/domain/dates';

const FIRST_NAMES = [
    'Ali',
    'Cem',
    'Hasan',
    'İsmail',
    'Kemal',
    'Mehmet',
    'Murat',
    'Osman',
    'Şükrü',
    'Veli',
    'Yusuf',
];
const LAST_NAMES = [
    'Yıldız',
    'Öztürk',
    'Çelik',
    'Işık',
    'Şahin',
    'Kaya',
    'Aydın',
    'Koç',
    'Demir',
    'Arslan',
    'Polat',
    'Güneş',
    'Doğan',
];
const SITES = [
    {
        name: 'Çamlık Residences',
        client: 'Çamlık Yapı',
        workerCount: 30,
        location: { latitude: 40.99, longitude: 29.12 },
    },
    {
        name: 'Gebze Warehouse',
        client: 'Marmara Lojistik',
        workerCount: 9,
        location: { latitude: 40.8, longitude: 29.43 },
    },
    { name: 'Kartal School', workerCount: 3 },
];
const LONG_SUFFIX =
    ' Abdurrahmanoğulları Karamehmetoğlu Büyükçekmeceli Şerefeddinzade Hacıosmanoğlu';

/** Returns a repeatable number from 0 to 99 for two integers. */
function getPercentile(first, second) {
    return ((first * 7919 + second * 104729 + first * second * 31) % 1009) % 100;
}

function chooseEntry(workerIndex, dayIndex) {
    const percentile = getPercentile(workerIndex + 1, dayIndex + 1);
    if (percentile < 7) {
        return { status: 'overtime', overtimeHours: 2 };
    }
    const [, status] = [
        [11, 'half'],
        [15, 'absent'],
        [17, 'leave'],
        [100, 'full'],
    ].find(([limit]) => percentile < limit);
    return { status };
}

async function createCrews(services, { startDate, sites, formatName, scale }) {
    const crews = [];
    let workerIndex = 0;
    for (const { workerCount, ...input } of sites) {
        const site = await services.sites.createSite({
            ...input,
            name: formatName(input.name),
            startDate,
        });
        const inputs = Array.from({ length: workerCount }, (_, index) => {
            const number = workerIndex + index;
            const isHourly = number % 14 === 13;
            return {
                name: formatName(
                    `${FIRST_NAMES[number % FIRST_NAMES.length]} ${LAST_NAMES[number % LAST_NAMES.length]}`,
                ),
                type: number % 20 === 19 ? 'subcontractor' : 'employee',
                payBasis: isHourly ? 'hourly' : 'daily',
                rateMinorUnits:
                    (isHourly ? 15_000 : 100_000 + Math.floor((number % 6) / 2) * 10_000) * scale,
                defaultSiteId: site.id,
                startDate,
            };
        });
        crews.push({ site, workers: await services.workers.createWorkers(inputs) });
        workerIndex += workerCount;
    }
    return crews;
}

async function createProjects(services, { site, workers }, { startDate, formatName }) {
    const project = await services.projects.createProject(site.id, { name: formatName('Block A') });
    await services.projects.createProject(site.id, { name: formatName('Landscaping') });
    for (const worker of workers.slice(0, 4)) {
        await services.assignments.assignWorker(worker.id, {
            siteId: site.id,
            projectId: project.id,
            fromDate: startDate,
        });
        worker.projectId = project.id;
    }
}

/** The first site is left unmarked today. The second misses a day last month, and stops for rain. */
async function markAttendance(services, crews, { startDate, today, lastMonth }) {
    const dates = listDates({ from: startDate, to: today }).filter(
        (date) => date === today || getWeekday(date) !== SUNDAY,
    );
    const [missedDate, rainDate] = dates.filter((date) => date >= `${lastMonth}-18`);
    for (const [dayIndex, date] of dates.entries()) {
        for (const [crewIndex, { site, workers }] of crews.entries()) {
            if ((crewIndex === 0 && date === today) || (crewIndex === 1 && date === missedDate)) {
                continue;
            }
            const isRainDay = crewIndex === 1 && date === rainDate;
            await services.attendance.saveDailyAttendance({
                siteId: site.id,
                date,
                entries: workers.map(({ id, projectId }, index) => ({
                    workerId: id,
                    projectId,
                    ...(isRainDay ? { status: 'half' } : chooseEntry(index, dayIndex)),
                })),
                dayLog: isRainDay
                    ? { isWeatherStoppage: true, note: 'Heavy rain from noon' }
                    : undefined,
            });
        }
    }
}

async function addMonthOfCash(services, crews, month, { scale }) {
    const add = (day, type, amount, values) =>
        services.cash.addCashTransaction({
            type,
            date: `${month}-${day}`,
            amountMinorUnits: Math.round(amount * 100 * scale),
            ...values,
        });
    for (const { site, workers } of crews) {
        const siteId = site.id;
        await add('03', 'income', workers.length * 36_000, {
            siteId,
            method: 'bank',
            category: '@progressPayment',
        });
        await add('09', 'expense', workers.length * 3200, {
            siteId,
            method: 'bank',
            category: '@materials',
            note: 'Cement and rebar',
        });
        await add('21', 'expense', workers.length * 412.5, { siteId, category: '@meals' });
        for (const worker of workers.filter((_, index) => index % 4 === 1)) {
            await add('15', 'advance', 5000, { workerId: worker.id, siteId });
        }
    }
    await add('04', 'transfer', 600_000, { method: 'bank' });
}

async function payCrews(services, month) {
    const period = getMonthPeriod(month);
    const { rows } = await services.payroll.loadPayrollRun({ period });
    await services.payroll.savePayrollRun({
        period,
        paymentDate: shiftDate(period.to, 5),
        payments: rows.map(({ worker, payableMinorUnits }, index) => ({
            workerId: worker.id,
            method: index % 3 === 1 ? 'bank' : 'cash',
            amountMinorUnits: payableMinorUnits,
            expectedPayableMinorUnits: payableMinorUnits,
        })),
    });
}

async function addRecentRecords(services, [{ site, workers }], { today, lastMonth, scale }) {
    const add = (date, type, amount, values) =>
        services.cash.addCashTransaction({
            type,
            date,
            amountMinorUnits: amount * 100 * scale,
            ...values,
        });
    const materials = await add(today, 'expense', 9000, {
        siteId: site.id,
        method: 'bank',
        category: '@materials',
        note: '40 bags of cement',
    });
    await services.cash.updateCashTransaction(materials.id, { amountMinorUnits: 960_000 * scale });
    await add(today, 'advance', 2500, { workerId: workers[0].id, siteId: site.id });
    await add(`${lastMonth}-26`, 'advance', 40_000, { workerId: workers[5].id, note: 'Wedding' });
    await add(shiftDate(today, 14), 'expense', 18_000, {
        siteId: site.id,
        method: 'bank',
        category: 'Scaffold rental',
    });
    await services.adjustments.addAdjustment({
        workerId: workers[1].id,
        type: 'bonus',
        amountMinorUnits: 75_000 * scale,
        date: `${lastMonth}-20`,
        reason: 'Night concrete pour',
        siteId: site.id,
    });
}

async function addReminders(services, [{ site }], { today, formatName }) {
    const reminders = [
        ['Evening attendance', 'attendance', `${today}T17:30`, 'daily', site.id],
        ['Mid-month advances', 'advance', `${getMonth(today)}-15T09:00`, 'monthly'],
        ['Pay the crew', 'payment', `${getMonth(today)}-05T10:00`, 'monthly'],
    ];
    for (const [title, type, fireAt, repeat, siteId] of reminders) {
        await services.reminders.createReminder({
            title: formatName(title),
            type,
            fireAt,
            repeat,
            siteId,
        });
    }
}

async function createLedger(
    services,
    clock,
    { sites = SITES, formatName = (name) => name, scale = 1 },
) {
    const today = getToday(clock);
    const [firstMonth, lastMonth] = [-2, -1].map((monthCount) =>
        shiftMonth(getMonth(today), monthCount),
    );
    const options = { sites, formatName, scale, today, lastMonth, startDate: `${firstMonth}-01` };
    const crews = await createCrews(services, options);
    await createProjects(services, crews[0], options);
    await markAttendance(services, crews, options);
    await services.cash.addCashTransaction({
        type: 'income',
        category: OPENING_CASH_CATEGORY,
        amountMinorUnits: 5_000_000 * scale,
        date: options.startDate,
    });
    await addMonthOfCash(services, crews, firstMonth, options);
    await addMonthOfCash(services, crews, lastMonth, options);
    await payCrews(services, firstMonth);
    await addRecentRecords(services, crews, options);
    await addReminders(services, crews, options);
}

/** Twenty sites over two years. Last month has one site, and this month only a deduction. */
async function createManySites(services, clock) {
    const today = getToday(clock);
    const getMonthStart = (monthCount) => `${shiftMonth(getMonth(today), monthCount)}-01`;
    const startDate = getMonthStart(-20);
    const worker = await services.workers.createWorker({
        name: 'Ali Yıldız',
        type: 'subcontractor',
        rateMinorUnits: 100_000,
        startDate,
    });
    const addAdjustment = (type, values) =>
        services.adjustments.addAdjustment({
            ...values,
            workerId: worker.id,
            type,
            reason: 'Roof',
        });
    for (let index = 0; index < 20; index += 1) {
        const name = `${LAST_NAMES[index % LAST_NAMES.length]} Residences, phase ${index + 1}`;
        const site = await services.sites.createSite({ name, startDate });
        const createValues = (seed) => ({
            siteId: site.id,
            date: getMonthStart(index - 20),
            amountMinorUnits: (getPercentile(index + 1, seed) + 1) * 500_000,
        });
        await addAdjustment('lumpSum', createValues(1));
        await services.cash.addCashTransaction({ ...createValues(2), type: 'expense' });
        await services.cash.addCashTransaction({ ...createValues(3), type: 'income' });
    }
    await addAdjustment('deduction', { date: today, amountMinorUnits: 250_000 });
}

export const DATA_SETS = {
    empty: async () => {},
    manySites: (services, { clock }) => createManySites(services, clock),
    sample: (services, { clock }) => createLedger(services, clock, {}),
    /** 80-character names and nine-digit amounts. */
    extreme: (services, { clock }) =>
        createLedger(services, clock, {
            sites: SITES.map((site) => ({ ...site, workerCount: Math.min(site.workerCount, 8) })),
            formatName: (name) => (name + LONG_SUFFIX).slice(0, 80),
            scale: 1500,
        }),
};
