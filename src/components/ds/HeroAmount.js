// A screen's main amount, with a smaller fraction. Without `minorUnits` it shows a dash.
import { useSettings } from '../../context/RuntimeContext';
import { formatMoneyParts } from '../../domain/money';
import { COLOR_TOKENS } from '../../theme/tokens';
import { AppText } from './AppText';

const MAX_DISPLAY_LENGTH = 10;

export function HeroAmount({ minorUnits, tone }) {
    const settings = useSettings();
    if (minorUnits === undefined) {
        return <AppText variant="display">—</AppText>;
    }
    const { whole, fraction } = formatMoneyParts(minorUnits, settings);
    return (
        <AppText
            isNumeric
            adjustsFontSizeToFit
            numberOfLines={1}
            tone={tone}
            variant={whole.length > MAX_DISPLAY_LENGTH ? 'heading' : 'display'}
        >
            {whole}
            <AppText isNumeric variant="title" color={COLOR_TOKENS.textMuted}>
                {fraction}
            </AppText>
        </AppText>
    );
}
