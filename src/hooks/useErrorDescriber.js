// Returns the function that turns an error into the user's words.
import { useTranslation } from 'react-i18next';

import { useSettings } from '../context/RuntimeContext';
import { describeError } from '../i18n/describeError';

export function useErrorDescriber() {
    const { t } = useTranslation();
    const { currency } = useSettings();
    return (error) => describeError(t, error, currency);
}
