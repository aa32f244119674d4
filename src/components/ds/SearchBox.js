// A search input with a clear button. Debounce its value with useDebouncedValue.
import { useTranslation } from 'react-i18next';

import { COLOR_TOKENS } from '../../theme/tokens';
import { FeatherIcon } from './FeatherIcon';
import { IconAction } from './IconAction';
import { TextBox } from './TextBox';

export function SearchBox({ label, value, onChangeText, ...props }) {
    const { t } = useTranslation();
    const clearButton = (
        <IconAction
            icon="x"
            size={18}
            color={COLOR_TOKENS.textSecondary}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
        />
    );
    return (
        <TextBox
            label={label ?? t('common.search')}
            placeholder={label ?? t('common.search')}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            leading={<FeatherIcon name="search" />}
            trailing={value ? clearButton : null}
            value={value}
            onChangeText={onChangeText}
            {...props}
        />
    );
}
