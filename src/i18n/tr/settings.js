export default {
    title: 'Ayarlar',
    general: 'Genel',
    data: 'Verileriniz',
    dataCaption: 'Kayıtlarınız yalnızca bu telefonda durur. Başka bir yerde yedek saklayın.',
    language: 'Dil',
    languageName: 'Türkçe',
    currency: {
        title: 'Para birimi',
        names: {
            TRY: 'Türk lirası',
            USD: 'ABD doları',
            EUR: 'Avro',
            GBP: 'İngiliz sterlini',
            AZN: 'Azerbaycan manatı',
        },
        confirmTitle: 'Para birimi {{code}} olsun mu?',
        confirmMessage:
            'Kur çevrimi yapılmaz. Eski kayıtlar dahil yalnızca simge değişir: {{before}} yerine {{after}} yazar.',
        confirm: 'Para birimini değiştir',
        changed: 'Para birimi değişti',
    },
    multiplier: {
        title: 'Varsayılan mesai çarpanı',
        label: 'Çarpan',
        hint: '1 ile 3 arası. Yalnızca yeni işçilere uygulanır; diğerlerinin çarpanı değişmez.',
        saved: 'Çarpan kaydedildi',
    },
    reminders: { title: 'Hatırlatıcılar', detail: 'Puantaj, avans ve ödemeler' },
    backup: { title: 'Yedek al', detail: 'Şifreli bir kopya kaydedin' },
    restore: { title: 'Yedekten geri yükle', detail: 'Bu telefondaki kayıtların yerini alır' },
    deleteAll: { title: 'Tüm verileri sil', detail: 'Geri alınamaz' },
    exportsNotRemoved: 'Eski rapor dosyaları silinemedi',
    about: {
        title: 'Hakkında',
        detail: 'Sürüm {{version}}',
        tagline: 'Ekibiniz için puantaj, hakediş ve kasa',
        privacyTitle: 'Gizlilik',
        privacy:
            'Siz paylaşmadıkça kayıtlarınız bu telefonda şifreli olarak kalır. Kalfa internete yalnızca hava durumu için bağlanır ve Open-Meteo’ya yalnızca şantiyenin konumunu ve tarihleri gönderir.',
        creditsTitle: 'Kaynaklar',
        credits: {
            weather: { title: 'Hava verisi: Open-Meteo.com', detail: 'CC BY 4.0 · open-meteo.com' },
            map: { title: 'Harita: Natural Earth', detail: 'Kamu malı · naturalearthdata.com' },
            towns: { title: 'Yer adları: GeoNames', detail: 'CC BY 4.0 · geonames.org' },
            font: {
                title: 'Yazı tipi: Inter',
                detail: 'SIL Open Font License 1.1 · rsms.me/inter',
            },
            icons: { title: 'Simgeler: Feather', detail: 'MIT Lisansı · feathericons.com' },
        },
    },
};
