// The app's language, which applies at once.
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/ds';
import { useServices, useSettings } from '../../context/RuntimeContext';
import { LOCALES } from '../../domain/constants';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SettingRow } from './SettingRow';

export function LanguageRow() {
    const { t } = useTranslation();
    const { locale } = useSettings();
    const updateAction = useAsyncAction(useServices().settings.updateSettings);
    // Each language is named in itself, so that its speakers can find it from the other.
    const getLanguageName = (lng) => t('settings.languageName', { lng });
    return (
        <SettingRow
            icon="globe"
            title={t('settings.language')}
            valueText={getLanguageName(locale)}
            renderSheet={(onDismiss) => (
                <OptionSheet
                    title={t('settings.language')}
                    options={LOCALES.map((value) => ({ value, label: getLanguageName(value) }))}
                    value={locale}
                    onSelect={(value) => updateAction.run({ locale: value })}
                    onDismiss={onDismiss}
                />
            )}
        />
    );
}
