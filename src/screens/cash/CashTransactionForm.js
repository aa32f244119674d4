// The fields of a cash transaction. The chosen type decides which of them apply.
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '../../components/ds';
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
import { OPENING_CASH_CATEGORY, PAYMENT_METHODS, WORKER_CASH_TYPES } from '../../domain/constants';
import { cashTransactionSchema } from '../../domain/schemas/cash';
import { useSaveForm } from '../../hooks/useSaveForm';
import { CashTypeInput } from './CashTypeInput';
import { CategoryInput } from './CategoryInput';
import { DeleteCashTransactionButton } from './DeleteCashTransactionButton';
import { SettlementLinkInput } from './SettlementLinkInput';
import { WorkerBalancePreview } from './WorkerBalancePreview';
import { WorkerInput } from './WorkerInput';

function createDefaultValues(values, today) {
    return {
        type: values.type ?? 'expense',
        amountMinorUnits: values.amountMinorUnits ?? null,
        date: values.date ?? today,
        method: values.method ?? 'cash',
        category: values.category ?? null,
        siteId: values.siteId ?? null,
        projectId: values.projectId ?? null,
        workerId: values.workerId ?? null,
        settlementId: values.settlementId ?? null,
        note: values.note ?? '',
    };
}

/** Takes the stored `cashTransaction` to edit, or the `prefilledValues` of a new one. */
export function CashTransactionForm({ cashTransaction, prefilledValues }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { addCashTransaction, updateCashTransaction } = useServices().cash;
    const today = useToday();
    const defaultValues = createDefaultValues(cashTransaction ?? prefilledValues, today);
    const form = useSaveForm({
        schema: cashTransactionSchema,
        defaultValues,
        save: (values, writeOptions) =>
            cashTransaction
                ? updateCashTransaction(cashTransaction.id, values, writeOptions)
                : addCashTransaction(values, writeOptions),
        successMessage: t('cash.form.saved'),
        onSaved: () => navigation.goBack(),
    });
    const [type, date, category, workerId] = useWatch({
        control: form.control,
        name: ['type', 'date', 'category', 'workerId'],
    });
    const isTransfer = type === 'transfer';
    const isWorkerType = WORKER_CASH_TYPES.includes(type);
    const hasWorker = isWorkerType && Boolean(workerId);
    const needsWorker = isWorkerType && !workerId;
    const isOpeningCash = category === OPENING_CASH_CATEGORY;
    const newTitleKey = isOpeningCash ? 'terms.category.openingCash' : `cash.form.newTitle.${type}`;

    return (
        <ScreenLayout
            title={t(cashTransaction ? 'cash.form.editTitle' : newTitleKey)}
            footer={
                <>
                    {hasWorker ? (
                        <WorkerBalancePreview form={form} cashTransaction={cashTransaction} />
                    ) : null}
                    <FormFooter form={form} />
                </>
            }
        >
            <CashTypeInput form={form} />
            <FormCard>
                {isWorkerType ? <WorkerInput form={form} /> : null}
                <FormMoneyInput
                    isLarge
                    autoFocus={!cashTransaction && !needsWorker}
                    form={form}
                    name="amountMinorUnits"
                    label={t('common.amount')}
                />
                {isTransfer || isWorkerType ? null : <CategoryInput form={form} type={type} />}
                <FormChoiceInput
                    form={form}
                    name="method"
                    control="segments"
                    label={t(isTransfer ? 'cash.form.direction' : 'cash.form.method')}
                    hint={isTransfer ? t('cash.form.transferHint') : null}
                    options={PAYMENT_METHODS.map((value) => ({
                        value,
                        label: t(`terms.${isTransfer ? 'transferFrom' : 'method'}.${value}`),
                    }))}
                />
            </FormCard>
            {hasWorker && type === 'payment' ? (
                <SettlementLinkInput form={form} cashTransaction={cashTransaction} />
            ) : null}
            <FormCard>
                <FormDateInput
                    form={form}
                    name="date"
                    label={t('common.date')}
                    hint={date > today ? t('cash.form.scheduledHint') : null}
                />
                {isTransfer || isOpeningCash ? null : (
                    <FormSiteInput isOptional form={form} projectName="projectId" />
                )}
                {isWorkerType ? <CategoryInput form={form} type={type} /> : null}
                <FormTextInput
                    isOptional
                    multiline
                    form={form}
                    name="note"
                    label={t('common.note')}
                />
            </FormCard>
            {cashTransaction ? (
                <DeleteCashTransactionButton
                    cashTransaction={cashTransaction}
                    onDeleted={() => {
                        form.allowLeave();
                        navigation.goBack();
                    }}
                />
            ) : null}
        </ScreenLayout>
    );
}
