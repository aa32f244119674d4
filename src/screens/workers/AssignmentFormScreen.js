// Assigns a worker to a site and project, as a move or beside the worker's other sites.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame, QueryScreen, ScreenLayout, SegmentedChoice } from '../../components/ds';
import {
    FormCard,
    FormChoiceInput,
    FormDateInput,
    FormFooter,
    FormSiteInput,
} from '../../components/form';
import { useServices, useToday } from '../../context/RuntimeContext';
import { workerAssignmentSchema } from '../../domain/schemas/worker';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useWorkerOptions } from '../../hooks/useOptions';
import { useSaveForm } from '../../hooks/useSaveForm';
import { createOptions } from '../../i18n/labels';
import { WorkerNameCard } from './WorkerNameCard';

/** `assignments` is the result of listCurrentAssignments for `params.workerId`. */
function AssignmentForm({ params, assignments }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { assignWorker } = useServices().assignments;
    const workerOptions = useWorkerOptions().filter(({ worker }) => worker.isActive);
    const fixedWorker = workerOptions.find(({ value }) => value === params.workerId);
    const [chosenMode, setChosenMode] = useState(null);
    const findAssignment = ({ workerId, siteId }) =>
        assignments.find(
            (assignment) => assignment.workerId === workerId && assignment.siteId === siteId,
        );
    // A change of project within a site leaves the worker's other sites alone.
    const getMode = (values) => chosenMode ?? (findAssignment(values) ? 'add' : 'move');

    const form = useSaveForm({
        schema: workerAssignmentSchema,
        defaultValues: {
            workerId: params.workerId ?? null,
            siteId: params.siteId ?? null,
            projectId: findAssignment(params)?.projectId ?? null,
            fromDate: useToday(),
        },
        save: (values) =>
            assignWorker(values.workerId, {
                ...values,
                endsOtherAssignments: getMode(values) === 'move',
            }),
        successMessage: t('workers.assignment.saved'),
        onSaved: () => navigation.goBack(),
    });
    const [workerId, siteId] = useWatch({ control: form.control, name: ['workerId', 'siteId'] });
    const mode = getMode({ workerId, siteId });
    const otherSiteNames = new Set(
        assignments
            .filter(
                (assignment) => assignment.workerId === workerId && assignment.siteId !== siteId,
            )
            .map(({ siteName }) => siteName),
    );
    return (
        <ScreenLayout title={t('workers.assignment.title')} footer={<FormFooter form={form} />}>
            {fixedWorker ? <WorkerNameCard name={fixedWorker.label} /> : null}
            <FormCard>
                {params.workerId ? null : (
                    <FormChoiceInput
                        form={form}
                        name="workerId"
                        control="sheet"
                        label={t('common.worker')}
                        options={workerOptions}
                    />
                )}
                <FormSiteInput form={form} projectName="projectId" />
                <FormDateInput
                    form={form}
                    name="fromDate"
                    label={t('workers.assignment.fromDate')}
                />
                {otherSiteNames.size > 0 ? (
                    <FieldFrame
                        label={t('workers.assignment.otherSites')}
                        hint={t(`workers.assignment.modeHint.${mode}`, {
                            siteNames: [...otherSiteNames],
                        })}
                    >
                        <SegmentedChoice
                            isGrid
                            label={t('workers.assignment.otherSites')}
                            options={createOptions(t, 'workers.assignment.mode', ['move', 'add'])}
                            value={mode}
                            onChange={setChosenMode}
                        />
                    </FieldFrame>
                ) : null}
            </FormCard>
        </ScreenLayout>
    );
}

export function AssignmentFormScreen({ route }) {
    const { t } = useTranslation();
    const params = route.params ?? {};
    const query = useAsyncQuery(useServices().assignments.listCurrentAssignments, [
        params.workerId,
    ]);
    return (
        <QueryScreen title={t('workers.assignment.title')} query={query}>
            {(assignments) => <AssignmentForm params={params} assignments={assignments} />}
        </QueryScreen>
    );
}
