// Reads the labelled amounts on a rendered screen.
import { screen, within } from '@testing-library/react-native';

const AMOUNT_PATTERN = /^[+−]?₺[\d,.]+$/;

/** Returns the amount nearest to the text `title`. Of several titles, it takes the last. */
export function getRowAmount(title) {
    let container = screen.getAllByText(title).at(-1);
    while (!within(container).queryByText(AMOUNT_PATTERN)) {
        container = container.parent;
    }
    return within(container).getByText(AMOUNT_PATTERN).props.children;
}

export function getRowAmounts(...titles) {
    return titles.map(getRowAmount);
}
