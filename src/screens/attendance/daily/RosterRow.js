// One worker on the daily attendance. It subscribes to its own draft, so other rows do not render.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton, PressableArea } from '../../../components/ds';
import { SPACING } from '../../../theme/tokens';
import { DeleteEntryButton } from '../editor/DeleteEntryButton';
import { EntryFields } from '../editor/EntryFields';
import { EntrySummary } from '../editor/EntrySummary';
import { StatusChoice } from '../editor/StatusChoice';
import { useEntryEditor } from '../editor/useEntryEditor';

export const RosterRow = memo(function RosterRow({ day, row, draftStore }) {
    const { t } = useTranslation();
    const { workerId } = row;
    const editor = useEntryEditor({ day, row, draftStore });
    const isMarked = editor.draft.status !== null;
    const isExpanded =
        useStore(draftStore, (state) => Boolean(state.expandedRows[workerId])) && isMarked;
    const { removeEntryDraft, setRowExpanded } = draftStore.getState();
    const summary = (
        <EntrySummary
            day={day}
            row={row}
            editor={editor}
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        />
    );
    return (
        <View>
            {isMarked ? (
                <PressableArea
                    aria-expanded={isExpanded}
                    accessibilityHint={t('attendance.daily.expandHint')}
                    style={styles.summary}
                    onPress={() => setRowExpanded(workerId, !isExpanded)}
                >
                    {summary}
                </PressableArea>
            ) : (
                <View style={styles.summary}>{summary}</View>
            )}
            <View style={styles.controls}>
                <StatusChoice row={row} editor={editor} />
                {/* The key drops the focus and the typed text when the list recycles this row. */}
                <EntryFields
                    key={workerId}
                    day={day}
                    row={row}
                    editor={editor}
                    isExpanded={isExpanded}
                />
                {isExpanded && row.entry ? (
                    <DeleteEntryButton row={row} onDeleted={() => removeEntryDraft(workerId)} />
                ) : null}
                {isExpanded && !row.entry ? (
                    <ActionButton
                        variant="secondary"
                        label={t('attendance.daily.unmark')}
                        onPress={() => removeEntryDraft(workerId)}
                    />
                ) : null}
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    summary: { paddingHorizontal: SPACING.md },
    controls: { gap: SPACING.sm, paddingBottom: SPACING.md, paddingHorizontal: SPACING.md },
});
