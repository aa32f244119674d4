// Every field of one entry, below a notice if a paid settlement locks it.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame, InlineAlert } from '../../../components/ds';
import { GROUP_STYLE, SPACING } from '../../../theme/tokens';
import { EntryFields } from '../editor/EntryFields';
import { EntrySummary } from '../editor/EntrySummary';
import { StatusChoice } from '../editor/StatusChoice';
import { useEntryEditor } from '../editor/useEntryEditor';

export function EntryCard({ day, row, draftStore }) {
    const { t } = useTranslation();
    const editor = useEntryEditor({ day, row, draftStore });
    return (
        <>
            {row.paidSettlement ? (
                <InlineAlert
                    icon="lock"
                    message={t('errors.PERIOD_LOCKED', {
                        ...row.paidSettlement,
                        workerName: row.name,
                    })}
                    action={{ label: t('common.reopen.confirm'), onPress: editor.reopenSettlement }}
                />
            ) : null}
            <View style={styles.card}>
                <EntrySummary day={day} row={row} editor={editor} />
                <View style={styles.fields}>
                    <FieldFrame
                        label={t('attendance.entry.status')}
                        errorMessage={editor.failure?.field === 'status' && editor.failure.message}
                    >
                        <StatusChoice row={row} editor={editor} />
                    </FieldFrame>
                    {editor.draft.status ? (
                        <EntryFields
                            isExpanded
                            focusesOnError
                            day={day}
                            row={row}
                            editor={editor}
                        />
                    ) : null}
                </View>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    card: { ...GROUP_STYLE, gap: SPACING.xs, padding: SPACING.md, paddingTop: SPACING.xs },
    fields: { gap: SPACING.md },
});
