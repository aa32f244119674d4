import { createLedgerWithCrew, openDailyAttendance } from '../../../../test/support/attendance';
import { findControl, tap } from '../../../../test/support/renderApp';
import { AppText } from '../../../components/ds/AppText';

// Every part of the screen renders text, so AppText's calls show which parts rendered.
jest.mock('../../../components/ds/AppText', () => ({
    AppText: jest.fn(jest.requireActual('../../../components/ds/AppText').AppText),
}));

it('renders only the tapped row and the footer when a status is tapped', async () => {
    await openDailyAttendance(await createLedgerWithCrew());
    await findControl('Cem: Half');
    AppText.mockClear();

    await tap('Ali: Half');

    const rowTexts = ['A', 'Ali', '4 h', '₺500.00', 'Full', 'Half', 'Overtime', 'Absent', 'Leave'];
    const footerTexts = ['1\u00A0half', '1 not marked', 'Save attendance'];
    expect(new Set(AppText.mock.calls.map(([props]) => props.children))).toEqual(
        new Set([...rowTexts, ...footerTexts]),
    );
});
