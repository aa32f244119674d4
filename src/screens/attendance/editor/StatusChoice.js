// The five statuses of one worker's day.
import { useTranslation } from 'react-i18next';

import { SegmentedChoice } from '../../../components/ds';
import { ATTENDANCE_STATUSES } from '../../../domain/constants';
import { ATTENDANCE_TONES } from '../../../theme/tokens';

export function StatusChoice({ row, editor }) {
    const { t } = useTranslation();
    const options = ATTENDANCE_STATUSES.map((value) => {
        const label = t(`terms.attendanceStatus.${value}`);
        const accessibilityLabel = `${row.name}: ${label}`;
        return { value, label, accessibilityLabel, tone: ATTENDANCE_TONES[value] };
    });
    return (
        <SegmentedChoice
            label={row.name}
            options={options}
            value={editor.draft.status}
            onChange={editor.changeStatus}
        />
    );
}
