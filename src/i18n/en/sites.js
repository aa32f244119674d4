export default {
    list: {
        title: 'Sites',
        add: 'Add site',
        archive: 'Archive',
        firstUse: {
            title: 'No sites yet',
            message: 'Add the place where your crew works, to take attendance and see its cost.',
        },
    },
    detail: {
        more: 'More actions',
        totalCost: 'Total cost',
        labour: 'Labour',
        otherExpenses: 'Other expenses',
        attendanceTable: 'Attendance table',
        fromDate: 'From {{date}}',
        untilDate: 'Until {{date}}',
        archived: 'This site is archived. Its records still count in balances and reports.',
    },
    projects: {
        title: 'Projects',
        add: 'Add project',
        rename: 'Rename project',
        name: 'Project name',
        saved: 'Project saved',
        finished: 'Finished',
        empty: {
            title: 'No projects',
            message: 'Add one to see the cost of a block or a job on its own.',
        },
        finish: {
            label: 'Finish project',
            title: 'Finish this project?',
            message:
                '{{name}} keeps its records and its cost. Its workers stay at the site, with no project.',
            done: 'Project finished',
        },
        resume: { label: 'Resume project', done: 'Project resumed' },
    },
    workers: {
        title: 'Assigned workers',
        empty: 'No workers assigned yet',
        add: 'Add workers',
        create: { title: 'Add a new worker', detail: 'With a name and a rate' },
        import: { title: 'Paste a crew', detail: 'The whole crew, from a chat or a spreadsheet' },
        assign: { title: 'Assign a worker', detail: 'Someone you have already added' },
    },
    archive: {
        label: 'Archive site',
        title: 'Archive this site?',
        message:
            '{{name}} leaves Home and is no longer offered for new records. Its records stay, and you can bring it back from Sites.',
        confirm: 'Archive',
        done: 'Site archived',
    },
    unarchive: { label: 'Take out of the archive', done: 'The site is active again' },
    delete: {
        label: 'Delete site',
        title: 'Delete this site?',
        message: '{{name}} and its projects are deleted for good. Its workers stay in your list.',
        blocked: {
            title: 'This site cannot be deleted',
            message:
                '{{name}} has attendance or money records. Archive it instead: it leaves Home, and its records stay.',
        },
        done: 'Site deleted',
        failed: 'Not deleted',
    },
    form: {
        newTitle: 'New site',
        editTitle: 'Edit site',
        name: 'Name',
        client: 'Client',
        addressNote: 'Address note',
        startDate: 'Start date',
        endDate: 'End date',
        status: 'Status',
        saved: 'Site saved',
    },
};
