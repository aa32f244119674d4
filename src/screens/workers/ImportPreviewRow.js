// One pasted line: a worker to select, or the text with the reason why it is left out.
import { useTranslation } from 'react-i18next';

import { CheckboxMark } from '../../components/CheckboxMark';
import { ListRow } from '../../components/ds';
import { collapseWhitespace } from '../../domain/search';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/labels';

function describeDuplicate(t, { existingWorker, firstLineNumber }) {
    if (existingWorker) {
        return t(`workers.import.${existingWorker.isActive ? 'inLedger' : 'inLedgerInactive'}`);
    }
    return t('workers.import.sameAsLine', { lineNumber: firstLineNumber });
}

export function ImportPreviewRow({ row, isSelected, onToggle }) {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const { status, lineNumber, text, errorCode, input } = row;
    if (!input) {
        const cause = status === 'missingRate' ? 'LINE_RATE_MISSING' : errorCode;
        return (
            <ListRow
                title={collapseWhitespace(text)}
                tone={cause ? undefined : 'neutral'}
                subtitle={joinDetails(
                    t('workers.import.line', { lineNumber }),
                    cause && t(`errors.${cause}`),
                )}
                subtitleTone={cause ? 'danger' : undefined}
            />
        );
    }
    const isDuplicate = status === 'duplicate';
    return (
        <ListRow
            role="checkbox"
            aria-checked={isSelected}
            leading={<CheckboxMark isChecked={isSelected} />}
            title={input.name}
            subtitle={
                isDuplicate ? describeDuplicate(t, row) : joinDetails(input.phone, input.notes)
            }
            subtitleTone={isDuplicate ? 'warning' : undefined}
            value={formatMoney(input.rateMinorUnits)}
            valueCaption={t(`terms.payBasis.${input.payBasis}`)}
            onPress={onToggle}
        />
    );
}
