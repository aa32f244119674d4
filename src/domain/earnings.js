// The amount that one attendance entry earns.
import { assertMinorUnits } from './money';
import { toHundredths } from './numbers';

/** Exact for integers: the limits keep 2 × numerator below 2^53. */
function divideRoundingHalfUp(numerator, denominator) {
    return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

/**
 * Returns integer minor units, rounded once. A rounded hourly rate would pay 1399.99 instead of
 * 1400.00 for a daily rate of 1000, 7.5 standard hours and 2 overtime hours at ×1.5.
 */
export function calculateEntryAmount({
    payBasis,
    rateMinorUnits,
    standardHours,
    overtimeMultiplier,
    status,
    hours,
    overtimeHours = 0,
}) {
    assertMinorUnits(rateMinorUnits);
    if (status === 'absent' || status === 'leave') {
        return 0;
    }
    if (payBasis === 'daily' && status === 'full') {
        return rateMinorUnits;
    }
    if (payBasis === 'daily' && status === 'half') {
        return divideRoundingHalfUp(rateMinorUnits, 2);
    }
    // Durations below are in ten-thousandths of an hour, so that every operand is an integer.
    const overtimeDuration = toHundredths(overtimeHours) * toHundredths(overtimeMultiplier);
    const regularDuration = toHundredths(payBasis === 'daily' ? standardHours : hours) * 100;
    const durationPerRate = payBasis === 'daily' ? regularDuration : 10_000;
    return divideRoundingHalfUp(
        rateMinorUnits * (regularDuration + overtimeDuration),
        durationPerRate,
    );
}
