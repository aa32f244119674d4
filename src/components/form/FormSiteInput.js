// A site field, followed by a project field if the chosen site has projects.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProjectOptions, useSiteOptions } from '../../hooks/useOptions';
import { FormChoiceInput } from './FormChoiceInput';

/** Without `projectName`, there is no project field. */
export function FormSiteInput({ form, name = 'siteId', projectName, label, hint, isOptional }) {
    const { t } = useTranslation();
    const values = useWatch({
        control: form.control,
        name: projectName ? [name, projectName] : [name],
    });
    const [siteId, projectId] = values;
    const siteOptions = useSiteOptions({ selectedId: siteId });
    const projectOptions = useProjectOptions(projectName ? siteId : null, {
        selectedId: projectId,
    });

    function clearProject(chosenSiteId) {
        if (projectName && chosenSiteId !== siteId) {
            form.setValue(projectName, null, { shouldDirty: true });
        }
    }

    return (
        <>
            <FormChoiceInput
                form={form}
                name={name}
                control="sheet"
                label={label ?? t('common.site')}
                hint={hint}
                isOptional={isOptional}
                noneLabel={isOptional ? t('common.noSite') : undefined}
                options={siteOptions}
                onChange={clearProject}
            />
            {projectOptions.length > 0 ? (
                <FormChoiceInput
                    isOptional
                    form={form}
                    name={projectName}
                    control="sheet"
                    label={t('common.project')}
                    noneLabel={t('common.noProject')}
                    options={projectOptions}
                />
            ) : null}
        </>
    );
}
