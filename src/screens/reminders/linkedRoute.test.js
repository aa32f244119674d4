import { getLinkedRoute } from './linkedRoute';

const workerId = 'worker';
const siteId = 'site';

it.each([
    ['attendance', { siteId }, 'DailyAttendance', { siteId }],
    ['advance', { workerId, siteId }, 'CashTransactionForm', { type: 'advance', workerId, siteId }],
    ['payment', { workerId, siteId }, 'Earnings', { workerId }],
    ['payment', { siteId }, 'PayrollRun', { siteId }],
    ['other', { workerId, siteId }, 'WorkerProfile', { workerId }],
    ['other', { siteId }, 'SiteDetail', { siteId }],
    ['other', {}, 'Reminders', undefined],
])('links type=%s with %j to %s', (type, links, name, params) => {
    expect(getLinkedRoute({ type, workerId: null, siteId: null, ...links })).toEqual({
        name,
        params,
    });
});
