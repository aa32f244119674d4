// A sheet that picks one option. A long list is searchable and virtualized.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COLOR_TOKENS } from '../../theme/tokens';
import { BottomSheet } from './BottomSheet';
import { EmptyView } from './EmptyView';
import { FeatherIcon } from './FeatherIcon';
import { InitialsBadge } from './InitialsBadge';
import { ListRow } from './ListRow';
import { SearchableOptionList } from './SearchableOptionList';

const MAX_UNSEARCHABLE_OPTION_COUNT = 7;

/** Each option is `{ value, label, detail, icon, hasInitials }`. `onDismiss` precedes `onSelect`. */
export function OptionSheet({ title, options, value, footer, onSelect, onDismiss }) {
    const { t } = useTranslation();

    function renderOption(option) {
        const isSelected = option.value === value;
        return (
            <ListRow
                role="radio"
                aria-checked={isSelected}
                title={option.label}
                subtitle={option.detail}
                icon={option.icon}
                leading={option.hasInitials ? <InitialsBadge name={option.label} /> : null}
                trailing={
                    isSelected ? <FeatherIcon name="check" color={COLOR_TOKENS.accent} /> : null
                }
                onPress={() => {
                    onDismiss();
                    onSelect(option.value);
                }}
            />
        );
    }

    if (options.length <= MAX_UNSEARCHABLE_OPTION_COUNT) {
        return (
            <BottomSheet isFlush title={title} footer={footer} onDismiss={onDismiss}>
                {options.map((option) => (
                    <View key={String(option.value)}>{renderOption(option)}</View>
                ))}
                {options.length === 0 ? <EmptyView title={t('common.nothingToChoose')} /> : null}
            </BottomSheet>
        );
    }
    return (
        <BottomSheet isTall title={title} footer={footer} onDismiss={onDismiss}>
            <SearchableOptionList options={options} renderOption={renderOption} />
        </BottomSheet>
    );
}
