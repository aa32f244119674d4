// Picks an active worker who is not on the day's roster.
import { useTranslation } from 'react-i18next';

import { ActionButton, OptionSheet } from '../../../components/ds';
import { useWorkerOptions } from '../../../hooks/useOptions';

export function BorrowWorkerSheet({ day, onSelect, onAddWorker, onDismiss }) {
    const { t } = useTranslation();
    const rosterIds = new Set(day.rows.map((row) => row.workerId));
    const options = useWorkerOptions().filter(
        ({ worker }) => worker.isActive && !rosterIds.has(worker.id),
    );
    return (
        <OptionSheet
            title={t('attendance.daily.borrow')}
            options={options}
            footer={
                <ActionButton
                    variant="secondary"
                    icon="plus"
                    label={t('attendance.addWorker')}
                    onPress={() => {
                        onDismiss();
                        onAddWorker();
                    }}
                />
            }
            onSelect={onSelect}
            onDismiss={onDismiss}
        />
    );
}
