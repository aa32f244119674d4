// Adds a whole crew from pasted lines, after a preview of what each line becomes.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryScreen, ScreenLayout } from '../../components/ds';
import {
    FormCard,
    FormDateInput,
    FormFooter,
    FormMoneyInput,
    FormSiteInput,
    FormTextInput,
} from '../../components/form';
import { useServices, useToday } from '../../context/RuntimeContext';
import { crewImportSchema } from '../../domain/schemas/worker';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import { useSaveForm } from '../../hooks/useSaveForm';
import { ImportPreviewSheet } from './ImportPreviewSheet';
import { PayBasisInput } from './PayBasisInput';
import { useDefaultSiteQuery } from './useDefaultSiteQuery';

function WorkerImportForm({ defaultSiteId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const describeError = useErrorDescriber();
    const [previewRows, setPreviewRows] = useState(null);
    const form = useSaveForm({
        schema: crewImportSchema,
        defaultValues: {
            text: '',
            defaultSiteId,
            payBasis: 'daily',
            rateMinorUnits: null,
            startDate: useToday(),
        },
    });
    const previewAction = useAsyncAction(useServices().workers.previewCrewImport, {
        onSuccess: setPreviewRows,
        onError: (error) =>
            form.setError(
                error.parameters?.field ?? 'text',
                { type: 'service', message: describeError(error) },
                { shouldFocus: true },
            ),
    });
    const previewForm = {
        ...form,
        submit: form.handleSubmit(previewAction.run),
        isSaving: previewAction.isPending,
    };

    function closeForm() {
        setPreviewRows(null);
        form.allowLeave();
        navigation.goBack();
    }

    return (
        <ScreenLayout
            title={t('workers.import.title')}
            footer={<FormFooter form={previewForm} label={t('workers.import.preview')} />}
        >
            <FormCard>
                <FormTextInput
                    multiline
                    form={form}
                    name="text"
                    label={t('workers.import.text')}
                    hint={t('workers.import.textHint')}
                    placeholder={t('workers.import.placeholder')}
                    autoCapitalize="words"
                    autoCorrect={false}
                    style={styles.text}
                />
            </FormCard>
            <FormCard title={t('workers.import.shared')}>
                <FormSiteInput isOptional form={form} name="defaultSiteId" />
                <PayBasisInput form={form} />
                <FormMoneyInput
                    isOptional
                    form={form}
                    name="rateMinorUnits"
                    label={t('workers.import.sharedRate')}
                />
                <FormDateInput form={form} name="startDate" label={t('workers.form.startDate')} />
            </FormCard>
            {previewRows ? (
                <ImportPreviewSheet
                    rows={previewRows}
                    onSaved={closeForm}
                    onDismiss={() => setPreviewRows(null)}
                />
            ) : null}
        </ScreenLayout>
    );
}

export function WorkerImportScreen({ route }) {
    const { t } = useTranslation();
    const query = useDefaultSiteQuery(route.params?.defaultSiteId);
    return (
        <QueryScreen title={t('workers.import.title')} query={query}>
            {(defaultSiteId) => <WorkerImportForm defaultSiteId={defaultSiteId} />}
        </QueryScreen>
    );
}

const styles = StyleSheet.create({
    text: { minHeight: 160 },
});
