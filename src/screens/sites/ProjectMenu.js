// What can be done with one project.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../components/MenuSheet';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { showSuccessToast } from '../../utils/toasts';

export function ProjectMenu({ project, onRename, onDismiss }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { updateProject } = useServices().projects;
    const params = { siteId: project.siteId, projectId: project.id };
    const finishAction = useAsyncAction(() => updateProject(project.id, { status: 'finished' }), {
        getConfirmation: () => ({
            title: t('sites.projects.finish.title'),
            message: t('sites.projects.finish.message', { name: project.name }),
            confirmLabel: t('sites.projects.finish.label'),
        }),
        onSuccess: () => showSuccessToast(t('sites.projects.finish.done')),
    });
    const resumeAction = useAsyncAction(() => updateProject(project.id, { status: 'active' }), {
        onSuccess: () => showSuccessToast(t('sites.projects.resume.done')),
    });
    const items = [
        {
            icon: 'grid',
            title: t('sites.detail.attendanceTable'),
            onPress: () => navigation.navigate('AttendanceTable', params),
        },
        {
            icon: 'file-text',
            title: t('home.reports'),
            onPress: () => navigation.navigate('Reports', { type: 'siteCost', ...params }),
        },
        { icon: 'edit-2', title: t('sites.projects.rename'), onPress: onRename },
        project.status === 'active'
            ? { icon: 'check', title: t('sites.projects.finish.label'), onPress: finishAction.run }
            : { icon: 'play', title: t('sites.projects.resume.label'), onPress: resumeAction.run },
    ];
    return <MenuSheet title={project.name} items={items} onDismiss={onDismiss} />;
}
