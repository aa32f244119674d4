import { matchesSearch, normalizeSearchText } from './search';

it('folds Turkish letters, case and spacing', () => {
    expect(normalizeSearchText('  İsmail   IŞIK Çağrı ')).toBe('ismail isik cagri');
});

it('matches the words of a query in any order', () => {
    expect(matchesSearch('İsmail IŞIK', 'isik ism')).toBe(true);
});

it('needs every word of the query', () => {
    expect(matchesSearch('İsmail IŞIK', 'ismail kaya')).toBe(false);
});
