// CSS that imitates the phone's largest supported font scale, which react-native-web lacks.
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../src/theme/tokens';

function createRule(property, pixels) {
    const selector = `:is(div, span, h1, input, textarea):not([style*="Feather"])[style*="${property}: ${pixels}px"]`;
    return `${selector} { ${property}: ${pixels * MAX_FONT_SCALE}px !important }`;
}

export const LARGE_TEXT_STYLE = Object.values(TEXT_VARIANTS)
    .flatMap(({ fontSize, lineHeight }) => [
        createRule('font-size', fontSize),
        createRule('line-height', lineHeight),
    ])
    .join('\n');
