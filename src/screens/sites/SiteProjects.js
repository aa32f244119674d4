// A site's projects. With "Not in a project", their costs sum to the site's.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, ListSection } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/labels';
import { ProjectFormSheet } from './ProjectFormSheet';
import { ProjectMenu } from './ProjectMenu';

export function SiteProjects({ detail: { site, projects, totalsWithoutProject } }) {
    const { t } = useTranslation();
    const { formatShortMoney } = useFormatters();
    const [sheet, setSheet] = useState(null);
    const closeSheet = () => setSheet(null);
    const openForm = (project) => setSheet({ kind: 'form', project });

    return (
        <>
            <ListSection
                title={t('sites.projects.title')}
                action={{ label: t('sites.projects.add'), onPress: () => openForm() }}
            >
                {projects.map((project) => (
                    <ListRow
                        key={project.id}
                        hasChevron
                        title={project.name}
                        subtitle={joinDetails(
                            project.status === 'finished' && t('sites.projects.finished'),
                            t('common.workerCount', { count: project.headcount }),
                        )}
                        value={formatShortMoney(project.totals.costMinorUnits)}
                        valueCaption={t('home.totalCost')}
                        onPress={() => setSheet({ kind: 'menu', project })}
                    />
                ))}
                {projects.length > 0 ? (
                    <ListRow
                        tone="neutral"
                        title={t('common.noProject')}
                        value={formatShortMoney(totalsWithoutProject.costMinorUnits)}
                        trailing={<View style={styles.chevronSpacer} />}
                    />
                ) : (
                    <ListRow
                        tone="neutral"
                        title={t('sites.projects.empty.title')}
                        subtitle={t('sites.projects.empty.message')}
                    />
                )}
            </ListSection>
            {sheet?.kind === 'menu' ? (
                <ProjectMenu
                    project={sheet.project}
                    onRename={() => openForm(sheet.project)}
                    onDismiss={closeSheet}
                />
            ) : null}
            {sheet?.kind === 'form' ? (
                <ProjectFormSheet siteId={site.id} project={sheet.project} onDismiss={closeSheet} />
            ) : null}
        </>
    );
}

const styles = StyleSheet.create({
    // Aligns the remainder with the amounts above it, which a chevron follows.
    chevronSpacer: { width: 10 },
});
