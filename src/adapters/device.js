// The phone's language.

export const device = {
    getLanguageTag: () => Intl.DateTimeFormat().resolvedOptions().locale,
};
