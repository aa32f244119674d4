// The title above a site's workers, with the ways to add some. With none, it lists the ways.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, ListSection, SectionHeader } from '../../components/ds';
import { MenuSheet } from '../../components/MenuSheet';
import { SPACING } from '../../theme/tokens';

const ADD_LINKS = [
    { key: 'create', icon: 'user-plus', route: 'WorkerForm', siteParam: 'defaultSiteId' },
    { key: 'import', icon: 'clipboard', route: 'WorkerImport', siteParam: 'defaultSiteId' },
    { key: 'assign', icon: 'log-in', route: 'AssignmentForm', siteParam: 'siteId' },
];

export function SiteWorkersHeader({ site, hasWorkers }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const items = ADD_LINKS.map(({ key, icon, route, siteParam }) => ({
        icon,
        title: t(`sites.workers.${key}.title`),
        subtitle: t(`sites.workers.${key}.detail`),
        onPress: () => navigation.navigate(route, { [siteParam]: site.id }),
    }));

    if (!hasWorkers) {
        return (
            <ListSection title={t('sites.workers.empty')}>
                {items.map((item) => (
                    <ListRow key={item.title} hasChevron label={item.title} {...item} />
                ))}
            </ListSection>
        );
    }
    const addAction = { label: t('sites.workers.add'), onPress: () => setIsMenuOpen(true) };
    return (
        <View style={styles.header}>
            <SectionHeader
                title={t('sites.workers.title')}
                action={site.status === 'archived' ? null : addAction}
            />
            {isMenuOpen ? (
                <MenuSheet
                    title={addAction.label}
                    items={items}
                    onDismiss={() => setIsMenuOpen(false)}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    // Cancels the padding below GroupedList's header, because this title belongs to the rows.
    header: { marginBottom: -SPACING.md },
});
