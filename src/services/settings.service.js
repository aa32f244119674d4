// Settings and the last chosen site. Preferences are not encrypted, so they hold no record.
import { LOCALES } from '../domain/constants';
import { validateInput } from '../domain/schemas/fields';
import { settingsSchema } from '../domain/schemas/settings';

const SETTINGS_KEY = 'settings';
const LAST_SITE_KEY = 'lastSiteId';
const FALLBACK_LOCALE = 'en';

/** Returns the settings of a first launch, which follow the device's language. */
export function getDefaultSettings({ device }) {
    const language = device.getLanguageTag().slice(0, 2).toLowerCase();
    return settingsSchema.parse({
        locale: LOCALES.includes(language) ? language : FALLBACK_LOCALE,
    });
}

/** Reads the preferences into `settingsStore`. */
export async function loadSettings(context) {
    const { preferences, settingsStore } = context;
    const storedSettings = JSON.parse(await preferences.getItem(SETTINGS_KEY));
    settingsStore.setState({
        settings: { ...getDefaultSettings(context), ...storedSettings },
        lastSiteId: await preferences.getItem(LAST_SITE_KEY),
    });
}

/** Fields missing from `changes` keep their values. */
export async function updateSettings({ preferences, settingsStore }, changes) {
    const settings = validateInput(settingsSchema, {
        ...settingsStore.getState().settings,
        ...changes,
    });
    await preferences.setItem(SETTINGS_KEY, JSON.stringify(settings));
    settingsStore.setState({ settings });
}

export async function setLastSiteId({ preferences, settingsStore }, lastSiteId) {
    settingsStore.setState({ lastSiteId });
    await preferences.setItem(LAST_SITE_KEY, lastSiteId);
}
