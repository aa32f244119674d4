// An existing worker's details. The pay terms change on their own screen, which asks for a date.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryScreen, ScreenLayout } from '../../components/ds';
import { FormFooter } from '../../components/form';
import { useServices } from '../../context/RuntimeContext';
import { workerDetailsSchema } from '../../domain/schemas/worker';
import { toWorkerDetails } from '../../domain/worker';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useSaveForm } from '../../hooks/useSaveForm';
import { PayTermsSection } from './PayTermsSection';
import { WorkerFields } from './WorkerFields';

function LoadedForm({ profile }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { updateWorker } = useServices().workers;
    const form = useSaveForm({
        schema: workerDetailsSchema,
        defaultValues: toWorkerDetails(profile.worker),
        save: (values, writeOptions) => updateWorker(profile.worker.id, values, writeOptions),
        successMessage: t('workers.form.saved'),
        onSaved: () => navigation.goBack(),
    });
    return (
        <ScreenLayout title={t('workers.form.editTitle')} footer={<FormFooter form={form} />}>
            <WorkerFields form={form} payTermsSection={<PayTermsSection profile={profile} />} />
        </ScreenLayout>
    );
}

export function EditWorkerForm({ workerId }) {
    const { t } = useTranslation();
    const query = useAsyncQuery(useServices().workerProfile.loadWorkerProfile, [workerId]);
    return (
        <QueryScreen title={t('workers.form.editTitle')} query={query}>
            {(profile) => <LoadedForm profile={profile} />}
        </QueryScreen>
    );
}
