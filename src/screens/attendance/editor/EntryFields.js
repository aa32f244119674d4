// The fields of a marked entry. Collapsed, it shows only those that set the amount.
import { useTranslation } from 'react-i18next';

import { FieldFrame, OptionBox, TextBox } from '../../../components/ds';
import { isWorkedStatus } from '../../../domain/attendance';
import { MAX_HOURS_PER_DAY, MAX_OVERTIME_HOURS } from '../../../domain/constants';
import { canTakeOvertime } from '../../../domain/entryDraft';
import { HoursStepper } from './HoursStepper';

export function EntryFields({ day, row, editor, isExpanded, focusesOnError }) {
    const { t } = useTranslation();
    const { draft, failure } = editor;
    const isOvertime = draft.status === 'overtime';
    const isHourly = row.payTerms.payBasis === 'hourly';
    const getErrorMessage = (field) => (failure?.field === field ? failure.message : null);
    const projectOptions = day.projects
        .filter(({ id, status }) => status === 'active' || id === draft.projectId)
        .map(({ id, name }) => ({ value: id, label: name }));
    return (
        <>
            {isWorkedStatus(draft.status) && (isExpanded || isHourly) ? (
                <HoursStepper
                    label={t('attendance.hours')}
                    workerName={row.name}
                    value={draft.hours}
                    maximum={MAX_HOURS_PER_DAY}
                    errorMessage={getErrorMessage('hours')}
                    focusesOnError={focusesOnError}
                    onChange={(hours) => editor.changeFields({ hours })}
                />
            ) : null}
            {canTakeOvertime(draft, row.payTerms) && (isExpanded || isOvertime) ? (
                <HoursStepper
                    label={t('attendance.overtimeHours')}
                    workerName={row.name}
                    value={draft.overtimeHours}
                    minimum={isOvertime ? 1 : 0}
                    maximum={MAX_OVERTIME_HOURS}
                    errorMessage={getErrorMessage('overtimeHours')}
                    focusesOnError={focusesOnError}
                    onChange={editor.changeOvertimeHours}
                />
            ) : null}
            {isExpanded && projectOptions.length > 0 ? (
                <FieldFrame isOptional label={t('common.project')}>
                    <OptionBox
                        label={t('common.project')}
                        noneLabel={t('common.noProject')}
                        options={projectOptions}
                        value={draft.projectId}
                        onChange={(projectId) => editor.changeFields({ projectId })}
                    />
                </FieldFrame>
            ) : null}
            {isExpanded ? (
                <FieldFrame
                    isOptional
                    label={t('common.note')}
                    errorMessage={getErrorMessage('note')}
                >
                    <TextBox
                        label={`${row.name}: ${t('common.note')}`}
                        returnKeyType="done"
                        value={draft.note}
                        hasError={Boolean(getErrorMessage('note'))}
                        onChangeText={(note) => editor.changeFields({ note })}
                    />
                </FieldFrame>
            ) : null}
        </>
    );
}
