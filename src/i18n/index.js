// The i18next instance. Messages may use the formats {{value, money}}, {{value, date}},
// {{value, decimal}} and {{value, names}}; `money` needs `currency` among the values.
import { createInstance } from 'i18next';

import * as en from './en';
import { createFormatters } from './formatters';
import * as tr from './tr';

const MAX_LISTED_NAME_COUNT = 3;

/** A feature's `errors` and `warnings` join the shared ones, so that a code finds its message. */
function createResource(sections) {
    const mergeByKey = (key) =>
        Object.assign({}, sections[key], ...Object.values(sections).map((section) => section[key]));
    return {
        translation: {
            ...sections,
            errors: mergeByKey('errors'),
            warnings: mergeByKey('warnings'),
        },
    };
}

export const i18n = createInstance();

i18n.init({
    resources: { en: createResource(en), tr: createResource(tr) },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // Users' text is never a translation key or a placeholder, and React escapes it.
    interpolation: { escapeValue: false, skipOnVariables: true },
});

const { formatter } = i18n.services;
formatter.add('money', (value, locale, { currency }) =>
    createFormatters({ locale, currency }).formatMoney(value),
);
formatter.add('date', (value, locale) => createFormatters({ locale }).formatDate(value));
formatter.add('decimal', (value, locale) => createFormatters({ locale }).formatDecimal(value));
formatter.add('names', (names, locale) => {
    const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
    const count = names.length - MAX_LISTED_NAME_COUNT;
    return count > 0 ? i18n.t('common.andMore', { lng: locale, listedNames, count }) : listedNames;
});

/** Returns `t` for code outside React, such as reports and notifications. */
export function getTranslator(locale) {
    return i18n.getFixedT(locale);
}
