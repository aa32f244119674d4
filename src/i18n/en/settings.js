export default {
    title: 'Settings',
    general: 'General',
    data: 'Your data',
    dataCaption: 'Your records are kept only on this phone. Keep a backup somewhere else.',
    language: 'Language',
    languageName: 'English',
    currency: {
        title: 'Currency',
        names: {
            TRY: 'Turkish lira',
            USD: 'US dollar',
            EUR: 'Euro',
            GBP: 'Pound sterling',
            AZN: 'Azerbaijani manat',
        },
        confirmTitle: 'Change the currency to {{code}}?',
        confirmMessage:
            'Nothing is converted. Only the symbol changes, in past records too: {{before}} becomes {{after}}.',
        confirm: 'Change currency',
        changed: 'Currency changed',
    },
    multiplier: {
        title: 'Default overtime multiplier',
        label: 'Multiplier',
        hint: 'From 1 to 3. It applies to new workers only; the others keep their own.',
        saved: 'Multiplier saved',
    },
    reminders: { title: 'Reminders', detail: 'Attendance, advances and payments' },
    backup: { title: 'Back up', detail: 'Save an encrypted copy' },
    restore: { title: 'Restore a backup', detail: 'Replaces the records on this phone' },
    deleteAll: { title: 'Delete all data', detail: 'Cannot be undone' },
    exportsNotRemoved: 'Old export files were not removed',
    about: {
        title: 'About',
        detail: 'Version {{version}}',
        tagline: 'Attendance, wages and cash for your crew',
        privacyTitle: 'Privacy',
        privacy:
            'Your records stay on this phone, encrypted, unless you share them. Kalfa goes online only for the weather, and sends Open-Meteo only the site’s location and the dates.',
        creditsTitle: 'Credits',
        credits: {
            weather: {
                title: 'Weather data by Open-Meteo.com',
                detail: 'CC BY 4.0 · open-meteo.com',
            },
            map: {
                title: 'Map made with Natural Earth',
                detail: 'Public domain · naturalearthdata.com',
            },
            towns: { title: 'Town names by GeoNames', detail: 'CC BY 4.0 · geonames.org' },
            font: { title: 'Inter typeface', detail: 'SIL Open Font License 1.1 · rsms.me/inter' },
            icons: { title: 'Feather icons', detail: 'MIT License · feathericons.com' },
        },
    },
};
