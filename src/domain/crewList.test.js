import { parseCrewList } from './crewList';

const TURKISH = { locale: 'tr', currency: 'TRY' };
const ENGLISH = { locale: 'en', currency: 'TRY' };
const CREW = [
    ['Ali Yıldız', 100_000],
    ['Cem Öztürk', 125_050],
];

function parseLine(text, settings = TURKISH) {
    return parseCrewList(text, settings)[0];
}

/** Returns `[name, rateMinorUnits]` for each worker, and the error code for an unreadable line. */
function readCrew(text, settings = TURKISH) {
    return parseCrewList(text, settings)
        .filter(({ status }) => status !== 'heading')
        .map(({ worker, errorCode }) => errorCode ?? [worker.name, worker.rateMinorUnits]);
}

function createLines(lineCount) {
    return Array(lineCount).fill('Ali 1000').join('\n');
}

describe('one line', () => {
    it.each([
        'Ali Yıldız 1250,50',
        'Ali Yıldız 1.250,50',
        'Ali Yıldız 1,250.50',
        'Ali Yıldız 1 250,50',
        'Ali Yıldız\t1250,5',
        'Ali Yıldız;1250,50',
        'Ali Yıldız | 1250,50',
        'Ali Yıldız, 1250,50',
        'Ali Yıldız,1250,50',
        'Ali Yıldız,1250.50',
        'Ali Yıldız - 1250,50',
        'Ali Yıldız-1250,50',
        'Ali Yıldız – 1250,50',
        'Ali Yıldız: 1250,50',
        'Ali Yıldız = 1250,50',
        'Ali Yıldız ... 1250,50',
        'Ali Yıldız (1250,50)',
        'Ali Yıldız 1250,50 TL',
        'Ali Yıldız 1250,50tl.',
        'Ali Yıldız ₺1.250,50',
        'Ali Yıldız 1250,50₺',
        'Ali Yıldız 1250,50 LİRA',
        'Ali Yıldız yevmiye: 1250,50',
        'Ali Yıldız 1250,50 TL/gün',
        '₺1250,50 Ali Yıldız',
        '1. Ali Yıldız 1250,50',
        '7) Ali Yıldız 1250,50',
        '7.Ali Yıldız 1250,50',
        '1- Ali Yıldız 1250,50',
        '1\tAli Yıldız\t1250,50',
        '- Ali Yıldız 1250,50',
        '• Ali Yıldız 1250,50',
        '👷 Ali Yıldız 1250,50 ✅',
        '1️⃣ Ali Yıldız 1250,50',
        '*Ali Yıldız* 1250,50',
        '"Ali Yıldız","1.250,50"',
        '"Ali Yıldız";"1250,50";;',
        '\tAli\tYıldız\t1250,50\t',
        'Ali Yıldız\t01.02.2027\t1250,50',
        'Ali Yıldız\t12345678901\t1250,50',
        '\uFEFF  Ali\u00A0Yıldız\u00A01\u202F250,50  ',
        '[06.04.2027 08:12:33] Hasan Usta: Ali Yıldız 1250,50',
        '\u200E[08:12, 06/04/2027] +90 532 123 45 67: Ali Yıldız: 1250,50',
        '6.04.2027 08:12 - Hasan: 1. Ali Yıldız 1250,50',
        '4/6/27, 8:12\u202FAM - Hasan: Ali Yıldız 1250,50',
        '[6/4 08:12] Hasan: Ali Yıldız 1250,50',
    ])('reads the name and the rate of %j', (text) => {
        expect(readCrew(text)).toEqual([['Ali Yıldız', 125_050]]);
    });

    it.each([
        'ALİ YILDIZ',
        'M. Ali Kaya',
        'Jean-Paul O’Neil',
        'Ali (kalıpçı)',
        'محمد',
        '=1+1',
        '<b>Ali</b>',
    ])('keeps the name %j as it is', (name) => {
        expect(readCrew(`${name}\t1000`)).toEqual([[name, 100_000]]);
    });

    it('gives a name alone no rate', () => {
        expect(readCrew('Ali Yıldız')).toEqual([['Ali Yıldız', null]]);
    });

    it('keeps a comma inside a quoted name', () => {
        expect(readCrew('"Yıldız, Ali",1000')).toEqual([['Yıldız, Ali', 100_000]]);
    });

    it('reads a thousands separator by the language', () => {
        expect(readCrew('Ali 1,500', ENGLISH)).toEqual([['Ali', 150_000]]);
    });

    it('keeps a trade as the notes', () => {
        expect(parseLine('Ali Yıldız - kalıpçı - 1000').worker).toMatchObject({
            name: 'Ali Yıldız',
            notes: 'kalıpçı',
        });
    });

    it.each(['Ali 150 TL/saat', 'Ali SAATLİK 150', 'Ali 150 an hour'])(
        'reads %j as an hourly rate',
        (text) => {
            expect(parseLine(text).worker).toMatchObject({
                name: 'Ali',
                rateMinorUnits: 15_000,
                payBasis: 'hourly',
            });
        },
    );

    it.each([
        ['Ali 1,500', 'AMOUNT_AMBIGUOUS'],
        ['Ali 1,2,3', 'AMOUNT_BAD_SEPARATORS'],
        ['Ali\t-1000', 'AMOUNT_NEGATIVE'],
        ['Ali 10.000.000', 'RATE_TOO_LARGE'],
        ['Ali 800 900', 'LINE_SEVERAL_NUMBERS'],
        ['Ali 1000-1200', 'LINE_SEVERAL_NUMBERS'],
        ['Ali\t1000\t26', 'LINE_SEVERAL_NUMBERS'],
        ['Ali 1000, Veli 1200', 'LINE_SEVERAL_NUMBERS'],
        ['Ali, Veli, Hasan', 'LINE_UNCLEAR'],
        ['Ali 2 bin', 'LINE_UNCLEAR'],
        ['Ali 1.5k', 'LINE_UNCLEAR'],
        ['Ali\t1e5', 'LINE_UNCLEAR'],
        ['Hasan: Ali 1000', 'LINE_UNCLEAR'],
        ['1000 Ali', 'LINE_NUMBER_BEFORE_NAME'],
        ['1000\tAli', 'LINE_NUMBER_BEFORE_NAME'],
        ['Ali 1234567', 'LINE_PHONE_OR_RATE'],
        ['Ali 0532', 'LINE_PHONE_OR_RATE'],
        ['Ali $100', 'LINE_OTHER_CURRENCY'],
        ['Ali aylık 30000', 'LINE_NOT_A_RATE'],
        ['Ali haftalık 9000', 'LINE_NOT_A_RATE'],
        ['Ali avans 500', 'LINE_NOT_A_RATE'],
        ['Ali 2', 'LINE_NAME_OR_RATE'],
        ['1000', 'NAME_REQUIRED'],
        [`${'a'.repeat(81)} 1000`, 'TEXT_TOO_LONG'],
    ])('refuses %j with %s', (text, errorCode) => {
        expect(readCrew(text)).toEqual([errorCode]);
    });
});

describe.each([
    '05321234567',
    '5321234567',
    '0532 123 45 67',
    '532 123 4567',
    '0 (532) 123-45-67',
    '(0212) 123 45 67',
    '+90 532 123 45 67',
    '905321234567',
])('the phone number %s', (phone) => {
    it('is not a rate', () => {
        expect(parseLine(`Ali ${phone}`).worker).toMatchObject({
            name: 'Ali',
            phone,
            rateMinorUnits: null,
        });
    });

    it.each([
        `Ali ${phone} 950`,
        `Ali 950 ${phone}`,
        `Ali,950,${phone}`,
        `Ali\t${phone}\t950`,
        `Ali 950 tel: ${phone}`,
    ])('leaves the rate of %j', (text) => {
        expect(parseLine(text).worker).toMatchObject({
            name: 'Ali',
            phone,
            rateMinorUnits: 95_000,
        });
    });
});

it('does not read a foreign phone number as a rate', () => {
    expect(readCrew('Ali +49 151 2345678')).toEqual([['Ali', null]]);
});

describe('a whole list', () => {
    it.each([
        ['CRLF and empty rows', 'Ali Yıldız\t1000\r\n\r\n\t\r\n;;\r\nCem Öztürk\t1250,50\r\n'],
        ['a Turkish header', 'ADI SOYADI\tYEVMİYE (TL)\nAli Yıldız\t1000\nCem Öztürk\t1250,50'],
        ['an English header', 'Name,Daily rate\nAli Yıldız,1000\nCem Öztürk,"1,250.50"'],
        [
            'a header without delimiters',
            'Ad Soyad - Yevmiye\nAli Yıldız - 1000\nCem Öztürk - 1250,50',
        ],
        [
            'an unquoted decimal comma below a header',
            'İsim,Ücret\nAli Yıldız,1000\nCem Öztürk,1250,50',
        ],
        [
            'other columns, in any order',
            'No;Gün;Yevmiye;Soyadı;Adı;Toplam\n1;26;1000;Yıldız;Ali;26000\n2;2;1250,50;Öztürk;Cem;2501',
        ],
        [
            'any title above a header',
            'Çamlık Yapı 2027;\n\nİsim;Ücret\nAli Yıldız;1000\nCem Öztürk;1250,50',
        ],
        [
            'a title',
            'Çamlık şantiyesi işçi listesi\nMart 2027\nAli Yıldız 1000\nCem Öztürk 1250,50',
        ],
        [
            'headings and a total',
            'Kalıpçılar:\nAli Yıldız 1000\nDemirciler:\nCem Öztürk 1250,50\nToplam: 2250,50',
        ],
        ['row numbers from the middle of a table', '15 Ali Yıldız 1000\n16 Cem Öztürk 1250,50'],
        ['a line break in a quoted cell', '"Ali\nYıldız"\t1000\nCem Öztürk\t1250,50'],
        ['quotation marks around it', '"Ali Yıldız 1000\nCem Öztürk 1250,50"'],
        ['a sender on every line', 'Hasan Usta: Ali Yıldız 1000\nHasan Usta: Cem Öztürk 1250,50'],
        [
            'Telegram senders',
            'Hasan, [06.04.2027 08:12]\nAli Yıldız 1000\n\nHasan, [06.04.2027 08:13]\nCem Öztürk 1250,50',
        ],
    ])('reads the crew with %s', (_, text) => {
        expect(readCrew(text)).toEqual(CREW);
    });

    it('does not read row numbers as rates', () => {
        expect(readCrew('1\tAli\n2\tCem')).toEqual([
            ['Ali', null],
            ['Cem', null],
        ]);
    });

    it('does not take a repeated name for a sender', () => {
        expect(readCrew('Ali: 1000 TL\nAli: 1000 TL')).toEqual([
            ['Ali', 100_000],
            ['Ali', 100_000],
        ]);
    });

    it('reads a crew with a rate as a worker, not as a title', () => {
        expect(readCrew('Demirci ekibi 15000')).toEqual([['Demirci ekibi', 1_500_000]]);
    });

    it('does not take a worker type for a header', () => {
        expect(readCrew('Ali Yıldız\tİşçi\nCem Öztürk\tTaşeron')).toEqual([
            ['Ali Yıldız', null],
            ['Cem Öztürk', null],
        ]);
    });

    it.each(['Günlük saat', 'Ücret türü', 'Mesai ücreti'])(
        'does not read rates from the column %s',
        (label) => {
            expect(readCrew(`İsim\t${label}\tYevmiye\nAli\t8\t1000`)).toEqual([['Ali', 100_000]]);
        },
    );

    it('reads the lines beside one that is far too long', () => {
        expect(readCrew(`${'x'.repeat(100_000)}\nAli 1000`)).toEqual([
            'LINE_UNCLEAR',
            ['Ali', 100_000],
        ]);
    });

    it('refuses text in the rate column', () => {
        expect(readCrew('İsim\tÜcret\nAli\tsorulacak')).toEqual(['NOT_A_NUMBER']);
    });

    it('takes the pay basis from the header', () => {
        expect(parseCrewList('İsim\tSaatlik ücret\nAli\t150', TURKISH)[1].worker.payBasis).toBe(
            'hourly',
        );
    });

    it('counts empty rows in the line numbers', () => {
        expect(parseCrewList('Ali\n\nCem', TURKISH).map(({ lineNumber }) => lineNumber)).toEqual([
            1, 3,
        ]);
    });

    it('accepts 1,000 workers below a header', () => {
        expect(readCrew(`İsim\tÜcret\n${createLines(1000)}`)).toHaveLength(1000);
    });

    it.each([1001, 200_000])('refuses %i workers', (lineCount) => {
        expect(() => readCrew(createLines(lineCount))).toThrow('TOO_MANY_WORKERS');
    });
});
