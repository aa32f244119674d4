import * as en from './en';
import { getTranslator } from './index';
import * as tr from './tr';

/** Returns `[dotted key, message]` for every message. */
function listMessages(node, prefix = '') {
    return Object.entries(node).flatMap(([key, value]) =>
        typeof value === 'string'
            ? [[prefix + key, value]]
            : listMessages(value, `${prefix}${key}.`),
    );
}

function listKeys(sections) {
    return listMessages(sections)
        .map(([key]) => key)
        .sort();
}

function getPlaceholdersByKey(sections) {
    const listNames = (message) =>
        [...new Set(message.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort();
    return Object.fromEntries(
        listMessages(sections).map(([key, message]) => [key, listNames(message)]),
    );
}

it('has the same keys in both languages', () => {
    expect(listKeys(tr)).toEqual(listKeys(en));
});

it('has the same placeholders in both languages', () => {
    expect(getPlaceholdersByKey(tr)).toEqual(getPlaceholdersByKey(en));
});

it("keeps users' text that looks like a placeholder", () => {
    const workerName = '{{count}} $t(common.save) <b>';

    expect(getTranslator('en')('errors.HOURS_REQUIRED', { workerName })).toContain(workerName);
});
