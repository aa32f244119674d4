// What each pasted line becomes. New names start selected, and duplicates do not.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, BottomSheet, GroupedList, InlineAlert } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import { groupBy } from '../../utils/collections';
import { showSuccessToast } from '../../utils/toasts';
import { ImportPreviewRow } from './ImportPreviewRow';

// What needs attention comes first, so that a long list cannot hide it.
const STATUS_ORDER = ['unreadable', 'missingRate', 'duplicate', 'heading', 'new'];

/** `rows` is the result of previewCrewImport. */
export function ImportPreviewSheet({ rows, onSaved, onDismiss }) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    const [selectionByLine, setSelectionByLine] = useState({});
    const [failureMessage, setFailureMessage] = useState(null);
    const rowsByStatus = groupBy(rows, (row) => row.status);
    const isSelected = (row) => selectionByLine[row.lineNumber] ?? row.status === 'new';
    const inputs = rows.filter(isSelected).map((row) => row.input);
    const skippedCount = rows.length - inputs.length;
    const saveAction = useAsyncAction(useServices().workers.createWorkers, {
        onError: (error) => setFailureMessage(describeError(error)),
        onSuccess: (workers) => {
            showSuccessToast(t('workers.import.added', { count: workers.length }));
            onSaved();
        },
    });

    const footer = (
        <>
            {failureMessage ? (
                <InlineAlert tone="danger" title={t('common.notSaved')} message={failureMessage} />
            ) : null}
            {inputs.length > 0 ? (
                <ActionButton
                    label={t('workers.import.add', { count: inputs.length })}
                    isBusy={saveAction.isPending}
                    onPress={() => saveAction.run(inputs)}
                />
            ) : null}
            <ActionButton
                variant="secondary"
                label={t('workers.import.editList')}
                onPress={onDismiss}
            />
        </>
    );
    return (
        <BottomSheet
            isTall
            title={t('workers.import.previewTitle')}
            subtitle={
                skippedCount > 0
                    ? t('workers.import.skipped', { count: skippedCount })
                    : t('workers.import.allRead')
            }
            footer={footer}
            onDismiss={onDismiss}
        >
            <GroupedList
                items={STATUS_ORDER.flatMap((status) => rowsByStatus.get(status) ?? [])}
                getKey={(row) => String(row.lineNumber)}
                getSectionTitle={({ status }) =>
                    `${t(`workers.import.status.${status}`)} · ${rowsByStatus.get(status).length}`
                }
                renderRow={(row) => (
                    <ImportPreviewRow
                        row={row}
                        isSelected={isSelected(row)}
                        onToggle={() =>
                            setSelectionByLine({
                                ...selectionByLine,
                                [row.lineNumber]: !isSelected(row),
                            })
                        }
                    />
                )}
            />
        </BottomSheet>
    );
}
