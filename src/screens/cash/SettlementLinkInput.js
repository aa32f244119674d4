// Offers to count a payment for the worker's open settlement, and not for the payment's own date.
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineAlert, LinkButton, ListSection, ToggleRow } from '../../components/ds';
import { useFormField } from '../../components/form/useFormField';
import { useServices } from '../../context/RuntimeContext';
import { getSettlementPeriod } from '../../domain/settlement';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useFormatters } from '../../hooks/useFormatters';

/** `settlements` is newest first. A stored link takes precedence, even to a paid settlement. */
function findLinkableSettlement(settlements, cashTransaction) {
    return (
        settlements.find(({ id }) => id === cashTransaction?.settlementId) ??
        settlements.find(({ status }) => status === 'open')
    );
}

export function SettlementLinkInput({ form, cashTransaction }) {
    const { t } = useTranslation();
    const { formatMoney, formatPeriod } = useFormatters();
    const { control, setValue } = form;
    const { field } = useFormField({ form, name: 'settlementId' });
    const workerId = useWatch({ control, name: 'workerId' });
    const query = useAsyncQuery(useServices().settlements.listSettlements, [workerId]);
    const settlement = findLinkableSettlement(query.data ?? [], cashTransaction);
    const isLinkedByDefault = !cashTransaction && settlement?.remainingMinorUnits > 0;
    const defaultSettlementId = isLinkedByDefault ? settlement.id : null;

    useEffect(() => {
        if (defaultSettlementId) {
            setValue('settlementId', defaultSettlementId);
        }
    }, [defaultSettlementId, setValue]);

    if (query.error) {
        return (
            <InlineAlert
                tone="danger"
                message={t('cash.form.settlementsFailed')}
                action={{ label: t('common.tryAgain'), onPress: query.reload }}
            />
        );
    }
    if (!settlement) {
        return null;
    }
    const isLinked = field.value === settlement.id;
    const amount = formatMoney(settlement.remainingMinorUnits);
    return (
        <ListSection>
            <ToggleRow
                title={t('cash.form.linkSettlement', {
                    period: formatPeriod(getSettlementPeriod(settlement)),
                })}
                subtitle={t(`cash.form.settlementState.${settlement.status}`, { amount })}
                isOn={isLinked}
                onChange={(isOn) => field.onChange(isOn ? settlement.id : null)}
            />
            {isLinked && isLinkedByDefault ? (
                <LinkButton
                    label={t('cash.form.payRemainder', { amount })}
                    onPress={() =>
                        setValue('amountMinorUnits', settlement.remainingMinorUnits, {
                            shouldDirty: true,
                            shouldValidate: true,
                        })
                    }
                />
            ) : null}
        </ListSection>
    );
}
