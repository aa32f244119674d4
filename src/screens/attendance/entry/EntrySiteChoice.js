// Chooses one of the worker's entries that day, or the site of a new one.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
    ActionButton,
    FeatherIcon,
    ListRow,
    ListSection,
    OptionSheet,
} from '../../../components/ds';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSiteOptions } from '../../../hooks/useOptions';
import { joinDetails } from '../../../i18n/labels';
import { COLOR_TOKENS } from '../../../theme/tokens';
import { getHoursLabel } from '../editor/entryLabels';

function renderRadioIcon(isChecked) {
    return isChecked ? (
        <FeatherIcon name="check-circle" size={20} color={COLOR_TOKENS.accent} />
    ) : (
        <FeatherIcon name="circle" size={20} color={COLOR_TOKENS.textMuted} />
    );
}

export function EntrySiteChoice({ workerDay, siteId, onChange }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatMoney } = useFormatters();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { worker, entries } = workerDay;
    const unusedSiteOptions = useSiteOptions({ selectedId: siteId }).filter((option) =>
        entries.every((entry) => entry.siteId !== option.value),
    );
    const newSiteOption = unusedSiteOptions.find((option) => option.value === siteId);
    const hasEntries = entries.length > 0;
    const openSheet = () => setIsSheetOpen(true);

    function addSite() {
        setIsSheetOpen(false);
        navigation.navigate('SiteForm');
    }

    return (
        <>
            <ListSection
                title={
                    !siteId && hasEntries
                        ? t('attendance.entry.chooseEntry', { workerName: worker.name })
                        : t('common.site')
                }
                action={
                    hasEntries && !newSiteOption && unusedSiteOptions.length > 0
                        ? { label: t('attendance.entry.addAtOtherSite'), onPress: openSheet }
                        : null
                }
            >
                {entries.map((entry) => (
                    <ListRow
                        key={entry.id}
                        role="radio"
                        aria-checked={entry.siteId === siteId}
                        leading={renderRadioIcon(entry.siteId === siteId)}
                        title={entry.siteName}
                        subtitle={joinDetails(
                            t(`terms.attendanceStatus.${entry.status}`),
                            getHoursLabel(t, entry),
                        )}
                        value={formatMoney(entry.amountMinorUnits)}
                        onPress={() => onChange(entry.siteId)}
                    />
                ))}
                {newSiteOption || !hasEntries ? (
                    <ListRow
                        leading={renderRadioIcon(Boolean(newSiteOption))}
                        title={newSiteOption?.label ?? t('attendance.entry.chooseSite')}
                        subtitle={t('attendance.entry.newEntry')}
                        trailing={<FeatherIcon name="chevron-down" />}
                        onPress={openSheet}
                    />
                ) : null}
            </ListSection>
            {isSheetOpen ? (
                <OptionSheet
                    title={t('common.site')}
                    options={unusedSiteOptions}
                    value={siteId}
                    footer={
                        unusedSiteOptions.length === 0 ? (
                            <ActionButton label={t('attendance.noSite.action')} onPress={addSite} />
                        ) : null
                    }
                    onSelect={onChange}
                    onDismiss={() => setIsSheetOpen(false)}
                />
            ) : null}
        </>
    );
}
