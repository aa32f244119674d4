export default {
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
