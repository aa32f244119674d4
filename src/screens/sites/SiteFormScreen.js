// Creates a site, or edits the one that `siteId` names.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryScreen, ScreenLayout } from '../../components/ds';
import {
    FormCard,
    FormChoiceInput,
    FormDateInput,
    FormFooter,
    FormTextInput,
} from '../../components/form';
import { useServices, useToday } from '../../context/RuntimeContext';
import { SITE_STATUSES } from '../../domain/constants';
import { siteSchema } from '../../domain/schemas/site';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useSaveForm } from '../../hooks/useSaveForm';
import { createOptions } from '../../i18n/labels';
import { FormLocationInput } from '../location/FormLocationInput';

function SiteForm({ site }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { createSite, updateSite } = useServices().sites;
    const today = useToday();
    const form = useSaveForm({
        schema: siteSchema,
        defaultValues: {
            name: site?.name ?? '',
            client: site?.client ?? '',
            addressNote: site?.addressNote ?? '',
            location: site?.location ?? null,
            startDate: site?.startDate ?? today,
            endDate: site?.endDate ?? null,
            status: site?.status ?? 'active',
        },
        save: (values) => (site ? updateSite(site.id, values) : createSite(values)),
        successMessage: t('sites.form.saved'),
        onSaved: () => navigation.goBack(),
    });
    return (
        <ScreenLayout
            title={t(site ? 'sites.form.editTitle' : 'sites.form.newTitle')}
            footer={<FormFooter form={form} />}
        >
            <FormCard>
                <FormTextInput
                    form={form}
                    name="name"
                    label={t('sites.form.name')}
                    autoCapitalize="words"
                    nextField="client"
                />
                <FormTextInput
                    isOptional
                    form={form}
                    name="client"
                    label={t('sites.form.client')}
                    autoCapitalize="words"
                    nextField="addressNote"
                />
                <FormTextInput
                    isOptional
                    multiline
                    form={form}
                    name="addressNote"
                    label={t('sites.form.addressNote')}
                />
                <FormLocationInput form={form} name="location" />
            </FormCard>
            <FormCard>
                <FormDateInput form={form} name="startDate" label={t('sites.form.startDate')} />
                <FormDateInput
                    isOptional
                    form={form}
                    name="endDate"
                    label={t('sites.form.endDate')}
                />
                <FormChoiceInput
                    form={form}
                    name="status"
                    control="picker"
                    label={t('sites.form.status')}
                    options={createOptions(t, 'terms.siteStatus', SITE_STATUSES)}
                />
            </FormCard>
        </ScreenLayout>
    );
}

export function SiteFormScreen({ route }) {
    const { t } = useTranslation();
    const siteId = route.params?.siteId;
    const query = useAsyncQuery(useServices().sites.getSite, [siteId], {
        isEnabled: Boolean(siteId),
    });
    if (!siteId) {
        return <SiteForm />;
    }
    return (
        <QueryScreen title={t('sites.form.editTitle')} query={query}>
            {(site) => <SiteForm site={site} />}
        </QueryScreen>
    );
}
