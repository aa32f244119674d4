import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';

import { i18n } from '../../i18n';
import { BottomSheet } from './BottomSheet';

/** Returns the inner of the two views that Paper renders on iOS. */
function renderInnerSurface(props) {
    render(
        <I18nextProvider i18n={i18n}>
            <PaperProvider>
                <BottomSheet title="Worker" {...props} />
            </PaperProvider>
        </I18nextProvider>,
    );
    return screen.getByTestId('modal-surface');
}

it('fills a tall sheet with its content on iOS', () => {
    expect(renderInnerSurface({ isTall: true })).toHaveStyle({ flex: 1 });
});

it('limits long content to the height of the sheet on iOS', () => {
    expect(renderInnerSurface()).toHaveStyle({ maxHeight: '100%' });
});
