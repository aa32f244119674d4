// The filters that the chosen type of report takes.
import { useTranslation } from 'react-i18next';

import { FieldFrame, OptionBox } from '../../components/ds';
import { CASH_TRANSACTION_TYPES } from '../../domain/constants';
import { REPORT_FILTERS } from '../../domain/schemas/report';
import { useProjectOptions, useSiteOptions, useWorkerOptions } from '../../hooks/useOptions';
import { createOptions } from '../../i18n/labels';

/** `onChange` receives the changed fields of `request`. */
export function ReportFilters({ request, onChange }) {
    const { t } = useTranslation();
    const fields = {
        siteId: {
            label: t('common.site'),
            noneLabel: t('common.allSites'),
            options: useSiteOptions({ includesClosed: true }),
        },
        projectId: {
            label: t('common.project'),
            noneLabel: t('common.allProjects'),
            options: useProjectOptions(request.siteId, { includesClosed: true }),
        },
        workerId: {
            label: t('common.worker'),
            noneLabel: request.type === 'workerStatement' ? undefined : t('common.allWorkers'),
            options: useWorkerOptions(),
        },
        cashType: {
            label: t('reports.columns.type'),
            noneLabel: t('reports.allTypes'),
            options: createOptions(t, 'terms.cashType', CASH_TRANSACTION_TYPES),
        },
    };
    const names = REPORT_FILTERS[request.type].filter(
        (name) => name !== 'projectId' || fields.projectId.options.length > 0,
    );

    function changeFilter(name, value) {
        const isOtherSite = name === 'siteId' && value !== request.siteId;
        onChange(isOtherSite ? { siteId: value, projectId: null } : { [name]: value });
    }

    return names.map((name) => (
        <FieldFrame key={name} label={fields[name].label}>
            <OptionBox
                {...fields[name]}
                value={request[name]}
                onChange={(value) => changeFilter(name, value)}
            />
        </FieldFrame>
    ));
}
