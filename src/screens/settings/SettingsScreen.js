// The settings, and the way to reminders, backups and About.
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, ScreenLayout } from '../../components/ds';
import { APP_VERSION } from '../../config/appVersion';
import { AppLockRow } from './AppLockRow';
import { CurrencyRow } from './CurrencyRow';
import { LanguageRow } from './LanguageRow';
import { MultiplierRow } from './MultiplierRow';

export function SettingsScreen({ navigation }) {
    const { t } = useTranslation();

    function renderLink(route, key, props) {
        const title = t(`settings.${key}.title`);
        return (
            <ListRow
                hasChevron
                label={title}
                title={title}
                subtitle={t(`settings.${key}.detail`, { version: APP_VERSION })}
                onPress={() => navigation.navigate(route)}
                {...props}
            />
        );
    }

    return (
        <ScreenLayout title={t('settings.title')}>
            <ListSection title={t('settings.general')}>
                <LanguageRow />
                <CurrencyRow />
                <MultiplierRow />
                {renderLink('Reminders', 'reminders', { icon: 'bell' })}
            </ListSection>
            <ListSection title={t('settings.data')} caption={t('settings.dataCaption')}>
                <AppLockRow />
                {renderLink('Backup', 'backup', { icon: 'upload' })}
                {renderLink('Restore', 'restore', { icon: 'download' })}
            </ListSection>
            <ListSection>{renderLink('About', 'about', { icon: 'info' })}</ListSection>
            <ListSection>
                {renderLink('DeleteAllData', 'deleteAll', { icon: 'trash-2', tone: 'danger' })}
            </ListSection>
        </ScreenLayout>
    );
}
