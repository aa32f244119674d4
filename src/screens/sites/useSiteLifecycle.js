// Archives, unarchives and deletes a site. One with records is offered the archive instead.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { requestChoice, requestConfirmation } from '../../context/confirmationStore';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { showSuccessToast } from '../../utils/toasts';

export function useSiteLifecycle(site) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { deleteSite, hasSiteRecords, updateSite } = useServices().sites;
    const { id, name } = site;

    async function archiveIfConfirmed(keyPrefix) {
        const isConfirmed = await requestConfirmation({
            title: t(`${keyPrefix}.title`),
            message: t(`${keyPrefix}.message`, { name }),
            confirmLabel: t('sites.archive.confirm'),
        });
        if (isConfirmed) {
            await updateSite(id, { status: 'archived' });
            showSuccessToast(t('sites.archive.done'));
        }
    }

    async function deleteIfConfirmed() {
        const isConfirmed = await requestConfirmation({
            title: t('sites.delete.title'),
            message: t('sites.delete.message', { name }),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await deleteSite(id);
            showSuccessToast(t('sites.delete.done'));
            navigation.goBack();
        }
    }

    async function deleteOrOfferArchive() {
        if (!(await hasSiteRecords(id))) {
            await deleteIfConfirmed();
        } else if (site.status !== 'archived') {
            await archiveIfConfirmed('sites.delete.blocked');
        } else {
            await requestChoice({
                title: t('sites.delete.blocked.title'),
                message: t('errors.SITE_HAS_RECORDS'),
                choices: [],
                cancelLabel: t('common.close'),
            });
        }
    }

    const archiveAction = useAsyncAction(() => archiveIfConfirmed('sites.archive'));
    const unarchiveAction = useAsyncAction(() => updateSite(id, { status: 'active' }), {
        onSuccess: () => showSuccessToast(t('sites.unarchive.done')),
    });
    const deleteAction = useAsyncAction(deleteOrOfferArchive, {
        failureTitleKey: 'sites.delete.failed',
    });
    return {
        archiveSite: archiveAction.run,
        unarchiveSite: unarchiveAction.run,
        deleteSite: deleteAction.run,
    };
}
