export default {
    title: 'Analiz',
    export: 'Şantiye maliyet raporunu dışa aktar',
    income: 'Gelir',
    labour: 'İşçilik',
    expenses: 'Gider',
    cost: 'Maliyet',
    percent: '%{{value}}',
    axisUnit: {
        one: '{{value}}',
        thousand: '{{value}} bin',
        million: '{{value}} Mn',
        billion: '{{value}} Mr',
    },
    totals: { income: 'Gelir', cost: 'İşçilik + gider', result: 'Fark' },
    empty: {
        title: 'Bu dönemde kayıt yok',
        message: 'Puantaj, gelir ya da gider girildiğinde grafikler burada görünür.',
    },
    siteCost: {
        title: 'Şantiyelere göre maliyet',
        description: 'Şantiyelere göre işçilik ve gider çubuk grafiği. Rakamlar aşağıda.',
        note: 'İşçilik, ödensin ödenmesin işçilerin hakedişidir.',
        limitedNote:
            'En yüksek {{limit}} maliyet. İşçilik, ödensin ödenmesin işçilerin hakedişidir.',
    },
    monthly: {
        title: 'Aylık gelir ve gider',
        description: 'Aylık gelir ve gider çizgi grafiği. Rakamlar aşağıda.',
        withWages: 'İşçilik dahil',
        withoutWages: 'İşçilik hariç',
        note: {
            cost: 'Maliyet, gider ile işçiliğin toplamıdır. Kasa açılışı ve virmanlar sayılmaz.',
            expenses: 'İşçilik, avans, ödeme, kasa açılışı ve virmanlar sayılmaz.',
        },
    },
    labourShare: {
        title: 'Maliyette işçilik payı',
        description: 'Pasta grafiği: maliyette işçilik payı {{share}}.',
        note: 'İşçilik: ücret, prim ve götürü işler, eksi kesintiler.',
        negativeNote: 'Bu dönemde kesintiler ücretleri aştığı için pay çizilemiyor.',
    },
    siteResult: { title: 'Şantiyelere göre gelir–maliyet farkı' },
    position: {
        title: 'Bugünkü genel durum',
        owedToWorkers: 'İşçilere borcunuz',
        owedByWorkers: 'İşçilerden alacağınız',
        net: 'Net durum',
    },
};
