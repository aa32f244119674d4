import { screen } from '@testing-library/react-native';

import { openDailyAttendance } from '../support/attendance';
import { tap } from '../support/renderApp';
import { createLedgerWithLocation } from '../support/weatherFixtures';

it("shows yesterday's maximum and minimum temperature and precipitation", async () => {
    await openDailyAttendance(await createLedgerWithLocation());

    await tap('Previous day');

    expect(await screen.findByText('11° / 6° · Rain')).toBeOnTheScreen();
    expect(screen.getByText('11.5 mm · wind 31 km/h')).toBeOnTheScreen();
});
