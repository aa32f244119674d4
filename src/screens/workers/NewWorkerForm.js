// A new worker's details and first pay terms.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, QueryScreen, ScreenLayout } from '../../components/ds';
import { FormFooter } from '../../components/form';
import { useServices, useSettings, useToday } from '../../context/RuntimeContext';
import { DEFAULT_STANDARD_HOURS } from '../../domain/constants';
import { newWorkerSchema } from '../../domain/schemas/worker';
import { useSaveForm } from '../../hooks/useSaveForm';
import { PayTermsFields } from './PayTermsFields';
import { useDefaultSiteQuery } from './useDefaultSiteQuery';
import { WorkerFields } from './WorkerFields';

function LoadedForm({ defaultSiteId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { defaultOvertimeMultiplier } = useSettings();
    const form = useSaveForm({
        schema: newWorkerSchema,
        defaultValues: {
            name: '',
            type: 'employee',
            phone: '',
            payBasis: 'daily',
            rateMinorUnits: null,
            standardHours: DEFAULT_STANDARD_HOURS,
            overtimeMultiplier: defaultOvertimeMultiplier,
            defaultSiteId,
            startDate: useToday(),
            notes: '',
            openingAmountMinorUnits: null,
            openingDirection: 'owedToWorker',
        },
        save: useServices().workers.createWorker,
        successMessage: t('workers.form.saved'),
        onSaved: () => navigation.goBack(),
    });
    return (
        <ScreenLayout title={t('workers.form.newTitle')} footer={<FormFooter form={form} />}>
            <ListSection>
                <ListRow
                    hasChevron
                    icon="clipboard"
                    label={t('workers.import.title')}
                    title={t('workers.import.title')}
                    subtitle={t('workers.form.importDetail')}
                    onPress={() =>
                        navigation.replace('WorkerImport', {
                            defaultSiteId: form.getValues('defaultSiteId'),
                        })
                    }
                />
            </ListSection>
            <WorkerFields
                form={form}
                fieldAfterName="rateMinorUnits"
                payTermsSection={<PayTermsFields form={form} title={t('workers.payTerms.title')} />}
            />
        </ScreenLayout>
    );
}

export function NewWorkerForm({ requestedSiteId }) {
    const { t } = useTranslation();
    return (
        <QueryScreen
            title={t('workers.form.newTitle')}
            query={useDefaultSiteQuery(requestedSiteId)}
        >
            {(defaultSiteId) => <LoadedForm defaultSiteId={defaultSiteId} />}
        </QueryScreen>
    );
}
