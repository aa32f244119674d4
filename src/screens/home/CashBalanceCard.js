// The cash balance, with the three most common money actions. Without `cash` it shows a dash.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FeatherIcon, HeroAmount, ListSection, PressableArea } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';
import { COLOR_TOKENS, SPACING } from '../../theme/tokens';

const QUICK_ACTIONS = [
    {
        icon: 'plus-circle',
        textKey: 'home.transaction',
        labelKey: 'home.addTransaction',
        route: 'CashTransactionForm',
    },
    {
        icon: 'arrow-up-right',
        textKey: 'home.advance',
        route: 'CashTransactionForm',
        params: { type: 'advance' },
    },
    { icon: 'check-square', textKey: 'home.payday', route: 'PayrollRun' },
];

export function CashBalanceCard({ cash }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatMoney } = useFormatters();

    function renderAccount(method) {
        const minorUnits = cash?.[`${method}MinorUnits`];
        return (
            <AppText isNumeric variant="secondary" tone={minorUnits < 0 ? 'danger' : undefined}>
                {`${t(`terms.method.${method}`)} ${cash ? formatMoney(minorUnits) : '—'}`}
            </AppText>
        );
    }

    return (
        <ListSection>
            <PressableArea
                contentStyle={styles.balance}
                onPress={() => navigation.navigate('CashBook')}
            >
                <AppText variant="secondary">{t('home.cashBalance')}</AppText>
                <HeroAmount
                    minorUnits={cash?.balanceMinorUnits}
                    tone={cash?.balanceMinorUnits < 0 ? 'danger' : undefined}
                />
                <View style={styles.accounts}>
                    {renderAccount('cash')}
                    <AppText variant="secondary">·</AppText>
                    {renderAccount('bank')}
                </View>
            </PressableArea>
            <View style={styles.actions}>
                {QUICK_ACTIONS.map(
                    ({ icon, textKey, labelKey = textKey, route, params }, index) => (
                        <PressableArea
                            key={icon}
                            label={t(labelKey)}
                            style={[styles.action, index > 0 && styles.divided]}
                            contentStyle={styles.actionContent}
                            onPress={() => navigation.navigate(route, params)}
                        >
                            <FeatherIcon name={icon} size={17} color={COLOR_TOKENS.accent} />
                            <AppText variant="label" tone="accent">
                                {t(textKey)}
                            </AppText>
                        </PressableArea>
                    ),
                )}
            </View>
        </ListSection>
    );
}

const styles = StyleSheet.create({
    balance: { gap: 2, padding: SPACING.lg },
    accounts: { columnGap: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
    actions: { flexDirection: 'row' },
    action: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: 52 },
    divided: { borderLeftColor: COLOR_TOKENS.border, borderLeftWidth: StyleSheet.hairlineWidth },
    actionContent: {
        alignItems: 'center',
        columnGap: 6,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        padding: SPACING.xs,
    },
});
