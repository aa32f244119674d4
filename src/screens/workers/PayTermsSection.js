// Today's pay terms and any that start later, with the link that changes them.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListSection } from '../../components/ds';
import { PayTermsRow } from './PayTermsRow';

export function PayTermsSection({ profile: { worker, payTerms, payTermsHistory } }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ListSection
            title={t('workers.payTerms.title')}
            action={{
                label: t('workers.payTerms.change'),
                onPress: () => navigation.navigate('PayTermsForm', { workerId: worker.id }),
            }}
        >
            {payTermsHistory
                .filter(({ effectiveFrom }) => effectiveFrom >= payTerms.effectiveFrom)
                .map((terms) => (
                    <PayTermsRow key={terms.effectiveFrom} payTerms={terms} />
                ))}
        </ListSection>
    );
}
