import fc from 'fast-check';

import { LOCALES, MAX_AMOUNT_MINOR_UNITS } from './constants';
import { formatMoney, formatMoneyInput, formatShortMoney, parseMoney } from './money';

describe('parseMoney', () => {
    it.each([
        ['tr', '3,80', 380],
        ['tr', '1.250,50', 125_050],
        ['tr', '1250,5', 125_050],
        ['tr', '1 250,50', 125_050],
        ['tr', '1\u00a0250,50', 125_050],
        ['tr', '₺1.250,50', 125_050],
        ['tr', '1250,50 TL', 125_050],
        ['tr', ' 1250,50tl ', 125_050],
        ['tr', '1250 LİRA', 125_000],
        ['tr', '1,250.50', 125_050],
        ['tr', '4.444', 444_400],
        ['tr', '12.50', 1250],
        ['tr', '1,000,000', 100_000_000],
        ['tr', '12,', 1200],
        ['tr', ',5', 50],
        ['en', '12,50', 1250],
        ['en', '1,500', 150_000],
        ['en', '0', 0],
        ['en', '999,999,999.99', MAX_AMOUNT_MINOR_UNITS],
    ])('reads in %s "%s" as %d', (locale, text, expectedMinorUnits) => {
        expect(parseMoney(text, locale)).toBe(expectedMinorUnits);
    });

    it.each([
        ['tr', '1,500'],
        ['en', '1.500'],
    ])('refuses in %s "%s" as ambiguous', (locale, text) => {
        expect(() => parseMoney(text, locale)).toThrow('AMOUNT_AMBIGUOUS');
    });

    describe.each(LOCALES)('in %s', (locale) => {
        it.each([
            ['', 'AMOUNT_REQUIRED'],
            ['abc', 'NOT_A_NUMBER'],
            ['1e5', 'NOT_A_NUMBER'],
            ['.', 'NOT_A_NUMBER'],
            ['1,2,3', 'AMOUNT_BAD_SEPARATORS'],
            ['12 50', 'AMOUNT_BAD_SEPARATORS'],
            ['12.34,50', 'AMOUNT_BAD_SEPARATORS'],
            ['-5', 'AMOUNT_NEGATIVE'],
            ['0.125', 'TOO_MANY_DECIMALS'],
            ['1250,505', 'TOO_MANY_DECIMALS'],
            ['1000000000', 'AMOUNT_TOO_LARGE'],
        ])('refuses "%s" with %s', (text, expectedCode) => {
            expect(() => parseMoney(text, locale)).toThrow(expectedCode);
        });
    });

    it.each([
        [
            'formatMoney',
            (minorUnits, locale) => formatMoney(minorUnits, { locale, currency: 'TRY' }),
        ],
        ['formatMoneyInput', formatMoneyInput],
    ])('reads back in either language what %s wrote', (_name, format) => {
        const locales = fc.constantFrom(...LOCALES);
        const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR_UNITS });
        fc.assert(
            fc.property(amounts, locales, locales, (minorUnits, writeLocale, readLocale) => {
                expect(parseMoney(format(minorUnits, writeLocale), readLocale)).toBe(minorUnits);
            }),
            { seed: 2027 },
        );
    });
});

describe('formatMoney', () => {
    it.each([
        [125_050, 'tr', '₺1.250,50'],
        [125_050, 'en', '₺1,250.50'],
        [5, 'en', '₺0.05'],
        [-125_050, 'en', '−₺1,250.50'],
    ])('writes %d in %s as %s', (minorUnits, locale, expectedText) => {
        expect(formatMoney(minorUnits, { locale, currency: 'TRY' })).toBe(expectedText);
    });

    it('throws for a fraction of a minor unit', () => {
        expect(() => formatMoney(0.5, { locale: 'en', currency: 'TRY' })).toThrow('safe integer');
    });
});

describe('formatShortMoney', () => {
    it.each([
        [125_000, '₺1,250'],
        [125_050, '₺1,250.50'],
    ])('writes %d as %s', (minorUnits, expectedText) => {
        expect(formatShortMoney(minorUnits, { locale: 'en', currency: 'TRY' })).toBe(expectedText);
    });
});
