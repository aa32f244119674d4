// Changes a worker's pay terms from a date, and offers to recalculate the entries that they cover.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListSection, QueryScreen, ScreenLayout } from '../../components/ds';
import { FormDateInput, FormFooter } from '../../components/form';
import { requestConfirmation } from '../../context/confirmationStore';
import { useServices, useToday } from '../../context/RuntimeContext';
import { pickPayTerms } from '../../domain/attendance';
import { payTermsChangeSchema } from '../../domain/schemas/worker';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { useSaveForm } from '../../hooks/useSaveForm';
import { PayTermsFields } from './PayTermsFields';
import { PayTermsRow } from './PayTermsRow';
import { WorkerNameCard } from './WorkerNameCard';

function PayTermsForm({ profile: { worker, payTerms, payTermsHistory } }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatPeriod } = useFormatters();
    const { updatePayTerms } = useServices().payTerms;

    function confirmRecalculation(period) {
        return requestConfirmation({
            title: t('workers.payTerms.recalculate.title'),
            message: t('workers.payTerms.recalculate.message', {
                workerName: worker.name,
                period: formatPeriod(period),
            }),
            confirmLabel: t('workers.payTerms.recalculate.confirm'),
            cancelLabel: t('workers.payTerms.recalculate.cancel'),
        });
    }

    async function closeForm({ coveredPeriod }) {
        if (coveredPeriod && (await confirmRecalculation(coveredPeriod))) {
            navigation.replace('Recalculation', { workerId: worker.id, period: coveredPeriod });
        } else {
            navigation.goBack();
        }
    }

    const form = useSaveForm({
        schema: payTermsChangeSchema,
        defaultValues: { ...pickPayTerms(payTerms), effectiveFrom: useToday() },
        save: (values, writeOptions) => updatePayTerms(worker.id, values, writeOptions),
        successMessage: t('workers.payTerms.saved'),
        onSaved: closeForm,
    });
    return (
        <ScreenLayout title={t('workers.payTerms.title')} footer={<FormFooter form={form} />}>
            <WorkerNameCard name={worker.name} />
            <PayTermsFields form={form}>
                <FormDateInput
                    form={form}
                    name="effectiveFrom"
                    label={t('workers.payTerms.appliesFrom')}
                    hint={t('workers.payTerms.appliesFromHint')}
                />
            </PayTermsFields>
            <ListSection title={t('workers.payTerms.history')}>
                {[...payTermsHistory].reverse().map((terms) => (
                    <PayTermsRow key={terms.effectiveFrom} payTerms={terms} />
                ))}
            </ListSection>
        </ScreenLayout>
    );
}

export function PayTermsFormScreen({ route }) {
    const { t } = useTranslation();
    const query = useAsyncQuery(useServices().workerProfile.loadWorkerProfile, [
        route.params.workerId,
    ]);
    return (
        <QueryScreen title={t('workers.payTerms.title')} query={query}>
            {(profile) => <PayTermsForm profile={profile} />}
        </QueryScreen>
    );
}
