// A worker's type, start date, phone and notes.
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppText, ListRow, ListSection } from '../../components/ds';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { joinDetails } from '../../i18n/labels';

// The field may hold a second number or a remark: `0532 123 45 67 (ev: 0212 …)`.
const FIRST_PHONE_NUMBER = /\+?\d(?:[ ().-]{0,2}\d)*/;

export function DetailsSection({ worker }) {
    const { t } = useTranslation();
    const { name, type, startDate, phone, notes } = worker;
    const dialledNumber = phone?.match(FIRST_PHONE_NUMBER)?.[0].replace(/[^+\d]/g, '');
    const callAction = useAsyncAction(() => Linking.openURL(`tel:${dialledNumber}`), {
        failureTitleKey: 'workers.profile.callFailed',
    });
    return (
        <ListSection title={t('workers.form.details')}>
            <ListRow
                icon="user"
                title={name}
                subtitle={joinDetails(
                    t(`terms.workerType.${type}`),
                    t('workers.profile.started', { startDate }),
                )}
            />
            {phone ? (
                <ListRow
                    icon="phone"
                    tone={dialledNumber ? 'accent' : undefined}
                    label={t('workers.profile.call', { phone })}
                    title={phone}
                    onPress={dialledNumber ? callAction.run : null}
                />
            ) : null}
            {notes ? (
                <ListRow
                    icon="file-text"
                    title={t('workers.form.notes')}
                    subtitle={<AppText variant="secondary">{notes}</AppText>}
                />
            ) : null}
        </ListSection>
    );
}
