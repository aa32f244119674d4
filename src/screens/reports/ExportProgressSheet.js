// A large export's progress. Closing the sheet in any way cancels the export.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, BottomSheet } from '../../components/ds';
import { COLOR_TOKENS, SPACING } from '../../theme/tokens';

export function ExportProgressSheet({ progress, onCancel }) {
    const { t } = useTranslation();
    const [isCancelling, setIsCancelling] = useState(false);
    const { readRowCount, rowCount, writtenFileCount, fileCount } = progress;
    // Reading and writing each make up half.
    const percent = Math.round(50 * (readRowCount / rowCount + writtenFileCount / fileCount));

    function cancelExport() {
        setIsCancelling(true);
        onCancel();
    }

    return (
        <BottomSheet
            title={t('reports.progress.title')}
            footer={
                <ActionButton
                    variant="secondary"
                    label={t('common.cancel')}
                    isBusy={isCancelling}
                    onPress={cancelExport}
                />
            }
            onDismiss={cancelExport}
        >
            <View style={styles.lines}>
                <View
                    accessible
                    role="progressbar"
                    aria-label={t('reports.progress.title')}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={percent}
                    style={styles.track}
                >
                    <View style={[styles.bar, { width: `${percent}%` }]} />
                </View>
                <AppText isNumeric>{t('reports.progress.rows', progress)}</AppText>
                <AppText isNumeric variant="secondary">
                    {t('reports.progress.files', progress)}
                </AppText>
            </View>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    lines: { gap: SPACING.xs },
    track: {
        backgroundColor: COLOR_TOKENS.border,
        borderRadius: 4,
        height: 8,
        marginBottom: SPACING.sm,
        overflow: 'hidden',
    },
    bar: { backgroundColor: COLOR_TOKENS.accent, height: 8 },
});
