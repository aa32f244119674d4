// The cash book's less frequent actions. History and the report inherit the list's chips.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../components/MenuSheet';
import { OPENING_CASH_CATEGORY } from '../../domain/constants';

export function CashBookMenu({ filterValues, onDismiss }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { period, type, siteId, workerId } = filterValues;
    const links = [
        {
            key: 'transfer',
            icon: 'repeat',
            route: 'CashTransactionForm',
            params: { type: 'transfer' },
        },
        {
            key: 'openingCash',
            icon: 'flag',
            route: 'CashTransactionForm',
            params: { type: 'income', category: OPENING_CASH_CATEGORY },
        },
        {
            key: 'history',
            icon: 'rotate-ccw',
            route: 'History',
            params: { recordType: 'cashTransaction', workerId },
        },
        {
            key: 'report',
            icon: 'share',
            route: 'Reports',
            params: { type: 'cashBook', period, cashType: type, siteId, workerId },
        },
    ];
    return (
        <MenuSheet
            title={t('cash.book.title')}
            items={links.map(({ key, icon, route, params }) => ({
                icon,
                title: t(`cash.menu.${key}.title`),
                subtitle: t(`cash.menu.${key}.detail`),
                onPress: () => navigation.navigate(route, params),
            }))}
            onDismiss={onDismiss}
        />
    );
}
