// Picks a recently used or built-in category, or takes a new one as typed.
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/ds';
import { CategoryList } from './CategoryList';

export function CategorySheet({ type, value, onSelect, onDismiss }) {
    const { t } = useTranslation();
    return (
        <BottomSheet isTall title={t('cash.category.label')} onDismiss={onDismiss}>
            <CategoryList type={type} value={value} onSelect={onSelect} />
        </BottomSheet>
    );
}
