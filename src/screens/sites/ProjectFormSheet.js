// Adds a project to a site, or renames `project`.
import { useTranslation } from 'react-i18next';

import { FormSheet, FormTextInput } from '../../components/form';
import { useServices } from '../../context/RuntimeContext';
import { projectSchema } from '../../domain/schemas/site';
import { useSaveForm } from '../../hooks/useSaveForm';

export function ProjectFormSheet({ siteId, project, onDismiss }) {
    const { t } = useTranslation();
    const { createProject, updateProject } = useServices().projects;
    const form = useSaveForm({
        schema: projectSchema,
        defaultValues: { name: project?.name ?? '' },
        save: ({ name }) =>
            project ? updateProject(project.id, { name }) : createProject(siteId, { name }),
        successMessage: t('sites.projects.saved'),
        onSaved: onDismiss,
    });
    return (
        <FormSheet
            form={form}
            title={t(project ? 'sites.projects.rename' : 'sites.projects.add')}
            onDismiss={onDismiss}
        >
            <FormTextInput
                autoFocus
                form={form}
                name="name"
                label={t('sites.projects.name')}
                autoCapitalize="words"
                onSubmitEditing={form.submit}
            />
        </FormSheet>
    );
}
