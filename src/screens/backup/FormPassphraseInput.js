// A masked text field with a button that reveals it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '../../components/ds';
import { FormTextInput } from '../../components/form';
import { COLOR_TOKENS } from '../../theme/tokens';

export function FormPassphraseInput(props) {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(false);
    return (
        <FormTextInput
            secureTextEntry={!isVisible}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            trailing={
                <IconAction
                    icon={isVisible ? 'eye-off' : 'eye'}
                    size={18}
                    color={COLOR_TOKENS.textSecondary}
                    label={t(isVisible ? 'backup.hidePassphrase' : 'backup.showPassphrase')}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...props}
        />
    );
}
