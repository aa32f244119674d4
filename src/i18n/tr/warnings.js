export default {
    OVERPAYMENT: {
        title: 'Alacağından fazla',
        message:
            '{{workerNames, names}}: bu tutar alacağından {{excessMinorUnits, money}} fazla. Fark sonraki hakedişten düşer.',
        confirm: 'Yine de öde',
    },
    ADDED_TO_PAID_PERIOD: {
        title: 'Bu dönem ödendi',
        message:
            '{{workerName}} için {{periodFrom, date}} – {{periodTo, date}} hesabı kapatıldı. Hesap değişmiş görünecek, fark devredecek.',
        confirm: 'Yine de ekle',
    },
    OVER_ONE_DAY: {
        title: 'Bir günden fazla',
        message:
            '{{workerNames, names}}: o gün {{siteNames, names}} şantiyesinde de yazılı. İki şantiye birlikte bir yevmiyeyi geçiyor.',
        confirm: 'İkisini de öde',
    },
    START_DATE_MOVED: {
        title: 'İşe giriş tarihi değişsin mi?',
        message:
            '{{workerNames, names}} bu günden sonra işe girmiş. İşe giriş tarihi {{date, date}} olacak.',
        confirm: 'Tarihi öne al',
    },
    WORKER_NAME_TAKEN: {
        title: 'Aynı ad',
        message:
            '{{workerName}} adında bir işçiniz zaten var. Lakap eklemek ayırt etmeyi kolaylaştırır.',
        confirm: 'Yine de kaydet',
    },
    OPENING_BALANCE_AFTER_SETTLEMENT: {
        title: 'Açılış bakiyesi değişsin mi?',
        message:
            '{{workerName}} için kapatılmış hesaplar var. Fark şimdiki alacağını değiştirir ve Geçmiş’e yazılır.',
        confirm: 'Bakiyeyi değiştir',
    },
    LATER_PAY_TERMS_REPLACED: {
        title: 'Sonraki ücret de değişsin mi?',
        message:
            '{{date, date}} tarihinden itibaren {{rateMinorUnits, money}} geçerli. Yeni ücret onun da yerine geçer. Kayıtlı günlerin tutarı değişmez.',
        confirm: 'Değiştir',
    },
};
