// A worker's balance, attendance, transactions, pay terms and sites.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
    ActionButton,
    ButtonRow,
    InlineAlert,
    QueryScreen,
    ScreenLayout,
} from '../../components/ds';
import { useServices, useToday } from '../../context/RuntimeContext';
import { getMonth, getMonthPeriod } from '../../domain/dates';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { AccountLinks } from './AccountLinks';
import { AssignmentsSection } from './AssignmentsSection';
import { BalanceCard } from './BalanceCard';
import { DetailsSection } from './DetailsSection';
import { MonthSection } from './MonthSection';
import { PayTermsSection } from './PayTermsSection';
import { StatusActions } from './StatusActions';
import { TransactionsSection } from './TransactionsSection';

export function WorkerProfileScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { workerId } = route.params;
    const [month, setMonth] = useState(getMonth(useToday()));
    const { loadWorkerMonth, loadWorkerProfile } = useServices().workerProfile;
    // The month loads first, so that the profile never opens on an empty grid.
    const monthQuery = useAsyncQuery(loadWorkerMonth, [workerId, month]);
    const query = useAsyncQuery(loadWorkerProfile, [workerId]);
    const editAction = {
        icon: 'edit-2',
        label: t('workers.form.editTitle'),
        onPress: () => navigation.navigate('WorkerForm', { workerId }),
    };
    const openCashForm = (type) => navigation.navigate('CashTransactionForm', { type, workerId });
    const footer = (
        <ButtonRow>
            <ActionButton
                variant="secondary"
                label={t('workers.profile.addAdvance')}
                onPress={() => openCashForm('advance')}
            />
            <ActionButton
                label={t('workers.profile.addPayment')}
                onPress={() => openCashForm('payment')}
            />
        </ButtonRow>
    );
    return (
        <QueryScreen title={t('common.worker')} query={query}>
            {(profile) => (
                <ScreenLayout title={profile.worker.name} actions={[editAction]} footer={footer}>
                    {profile.worker.isActive ? null : (
                        <InlineAlert
                            tone="neutral"
                            icon="user-x"
                            title={t('common.inactive')}
                            message={t('workers.profile.inactiveMessage')}
                        />
                    )}
                    <BalanceCard profile={profile} />
                    <MonthSection
                        workerId={workerId}
                        month={month}
                        query={monthQuery}
                        onChangeMonth={setMonth}
                    />
                    <TransactionsSection
                        profile={profile}
                        statementPeriod={getMonthPeriod(month)}
                    />
                    <AccountLinks workerId={workerId} />
                    <PayTermsSection profile={profile} />
                    {profile.worker.isActive ? <AssignmentsSection profile={profile} /> : null}
                    <DetailsSection worker={profile.worker} />
                    <StatusActions profile={profile} />
                </ScreenLayout>
            )}
        </QueryScreen>
    );
}
