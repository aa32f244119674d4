import { formatDecimal, parseDecimal, sumDecimals } from './numbers';

it.each(['7,5', '7.5', ' 7.50 '])('reads "%s" as 7.5', (text) => {
    expect(parseDecimal(text)).toBe(7.5);
});

it.each([
    ['', 'NUMBER_REQUIRED'],
    ['7:30', 'NOT_A_NUMBER'],
    ['-1', 'NOT_A_NUMBER'],
    ['7,125', 'TOO_MANY_DECIMALS'],
])('refuses "%s" with %s', (text, expectedCode) => {
    expect(() => parseDecimal(text)).toThrow(expectedCode);
});

it('adds decimals without a floating-point remainder', () => {
    expect(sumDecimals([0.1, 0.2])).toBe(0.3);
});

it("writes a decimal with the language's separators", () => {
    expect(formatDecimal(1024.5, 'tr')).toBe('1.024,5');
});
