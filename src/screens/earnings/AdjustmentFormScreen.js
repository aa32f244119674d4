// Adds a bonus, a deduction or a lump-sum job, or edits the one that `adjustmentId` names.
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton, QueryScreen, ScreenLayout } from '../../components/ds';
import {
    FormCard,
    FormChoiceInput,
    FormDateInput,
    FormFooter,
    FormMoneyInput,
    FormSiteInput,
    FormTextInput,
} from '../../components/form';
import { useServices, useToday } from '../../context/RuntimeContext';
import { ADJUSTMENT_TYPES } from '../../domain/constants';
import { getEarlierDate } from '../../domain/dates';
import { adjustmentSchema } from '../../domain/schemas/earnings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { useSaveForm } from '../../hooks/useSaveForm';
import { createOptions } from '../../i18n/labels';
import { showSuccessToast } from '../../utils/toasts';

function AdjustmentForm({ title, worker, adjustment, initialDate }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate, formatMoney } = useFormatters();
    const { addAdjustment, updateAdjustment, deleteAdjustment } = useServices().adjustments;
    const today = useToday();
    const form = useSaveForm({
        schema: adjustmentSchema,
        defaultValues: adjustment ?? {
            workerId: worker.id,
            type: 'bonus',
            amountMinorUnits: null,
            date: getEarlierDate(initialDate ?? today, today),
            reason: '',
            siteId: worker.defaultSiteId,
            projectId: null,
        },
        save: (values) =>
            adjustment ? updateAdjustment(adjustment.id, values) : addAdjustment(values),
        successMessage: t('earnings.adjustment.saved'),
        onSaved: () => navigation.goBack(),
    });
    const type = useWatch({ control: form.control, name: 'type' });
    const deleteAction = useAsyncAction(() => deleteAdjustment(adjustment.id), {
        getConfirmation: () => ({
            title: t('earnings.adjustment.delete.title'),
            message: t('earnings.adjustment.delete.message', {
                type: t(`terms.adjustmentType.${adjustment.type}`),
                amount: formatMoney(adjustment.amountMinorUnits),
                date: formatDate(adjustment.date),
                workerName: worker.name,
            }),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        }),
        onSuccess: () => {
            form.allowLeave();
            showSuccessToast(t('earnings.adjustment.delete.done'));
            navigation.goBack();
        },
    });
    return (
        <ScreenLayout title={title} footer={<FormFooter form={form} />}>
            <FormCard title={worker.name}>
                <FormChoiceInput
                    form={form}
                    name="type"
                    control="segments"
                    label={t('earnings.adjustment.type')}
                    hint={t(`earnings.adjustment.typeHint.${type}`)}
                    options={createOptions(t, 'terms.adjustmentType', ADJUSTMENT_TYPES)}
                />
                <FormMoneyInput
                    isLarge
                    form={form}
                    name="amountMinorUnits"
                    label={t('common.amount')}
                    nextField="reason"
                />
                <FormTextInput form={form} name="reason" label={t('earnings.adjustment.reason')} />
            </FormCard>
            <FormCard>
                <FormDateInput
                    form={form}
                    name="date"
                    label={t('common.date')}
                    maximumDate={today}
                />
                <FormSiteInput
                    isOptional
                    form={form}
                    projectName="projectId"
                    hint={t('earnings.adjustment.siteHint')}
                />
            </FormCard>
            {adjustment ? (
                <ActionButton
                    variant="destructiveOutline"
                    icon="trash-2"
                    label={t('earnings.adjustment.delete.action')}
                    isBusy={deleteAction.isPending}
                    onPress={deleteAction.run}
                />
            ) : null}
        </ScreenLayout>
    );
}

export function AdjustmentFormScreen({ route }) {
    const { t } = useTranslation();
    const services = useServices();
    const { workerId, adjustmentId, date } = route.params;
    const title = t(`earnings.adjustment.${adjustmentId ? 'editTitle' : 'newTitle'}`);
    const query = useAsyncQuery(
        async () => ({
            worker: await services.workers.getWorker(workerId),
            adjustment: adjustmentId && (await services.adjustments.getAdjustment(adjustmentId)),
        }),
        [workerId, adjustmentId],
    );
    return (
        <QueryScreen title={title} query={query}>
            {(records) => <AdjustmentForm title={title} initialDate={date} {...records} />}
        </QueryScreen>
    );
}
