export default {
    OVERPAYMENT: {
        title: 'More than is owed',
        message:
            '{{workerNames, names}}: this is {{excessMinorUnits, money}} more than you owe. The difference comes off later earnings.',
        confirm: 'Pay anyway',
    },
    ADDED_TO_PAID_PERIOD: {
        title: 'This period is paid',
        message:
            '{{workerName}} is settled for {{periodFrom, date}} – {{periodTo, date}}. The settlement will show as changed, and the difference carries forward.',
        confirm: 'Add anyway',
    },
    OVER_ONE_DAY: {
        title: 'More than one day',
        message:
            '{{workerNames, names}}: already marked at {{siteNames, names}} that day. Both sites together pay more than one day.',
        confirm: 'Pay both',
    },
    START_DATE_MOVED: {
        title: 'Move the start date?',
        message:
            '{{workerNames, names}} started after this day. The start date becomes {{date, date}}.',
        confirm: 'Move start date',
    },
    WORKER_NAME_TAKEN: {
        title: 'Same name',
        message:
            'You already have a worker named {{workerName}}. A nickname helps to tell them apart.',
        confirm: 'Save anyway',
    },
    OPENING_BALANCE_AFTER_SETTLEMENT: {
        title: 'Change the opening balance?',
        message:
            '{{workerName}} has settlements. The difference changes what you owe now, and is kept in History.',
        confirm: 'Change balance',
    },
    LATER_PAY_TERMS_REPLACED: {
        title: 'Replace the later rate?',
        message:
            'A rate of {{rateMinorUnits, money}} applies from {{date, date}}. The new terms replace it too. Saved days keep their amounts.',
        confirm: 'Replace',
    },
};
