export default {
    list: {
        title: 'Şantiyeler',
        add: 'Şantiye ekle',
        archive: 'Arşiv',
        firstUse: {
            title: 'Henüz şantiye yok',
            message: 'Puantaj almak ve maliyeti görmek için ekibinizin çalıştığı yeri ekleyin.',
        },
    },
    detail: {
        more: 'Diğer işlemler',
        totalCost: 'Toplam maliyet',
        labour: 'İşçilik',
        otherExpenses: 'Diğer giderler',
        attendanceTable: 'Puantaj cetveli',
        fromDate: 'Başlangıç: {{date}}',
        untilDate: 'Son gün: {{date}}',
        archived: 'Bu şantiye arşivde. Kayıtları bakiyelerde ve raporlarda sayılmaya devam eder.',
    },
    projects: {
        title: 'Projeler',
        add: 'Proje ekle',
        rename: 'Projenin adını değiştir',
        name: 'Proje adı',
        saved: 'Proje kaydedildi',
        finished: 'Bitti',
        empty: {
            title: 'Proje yok',
            message: 'Bir bloğun ya da işin maliyetini ayrı görmek için proje ekleyin.',
        },
        finish: {
            label: 'Projeyi bitir',
            title: 'Proje bitirilsin mi?',
            message:
                '{{name}} projesinin kayıtları ve maliyeti korunur. İşçileri proje dışı olarak şantiyede kalır.',
            done: 'Proje bitirildi',
        },
        resume: { label: 'Projeyi yeniden başlat', done: 'Proje yeniden başladı' },
    },
    workers: {
        title: 'Şantiyedeki işçiler',
        empty: 'Bu şantiyede henüz işçi yok',
        add: 'İşçi ekle',
        create: { title: 'Yeni işçi ekle', detail: 'Adı ve ücretiyle' },
        import: { title: 'Ekip yapıştır', detail: 'Tüm ekip, mesajdan ya da tablodan' },
        assign: { title: 'Kayıtlı işçiyi ata', detail: 'Daha önce eklediğiniz biri' },
    },
    archive: {
        label: 'Şantiyeyi arşivle',
        title: 'Şantiye arşivlensin mi?',
        message:
            '{{name}} ana ekrandan kalkar ve yeni kayıtlarda seçilemez. Kayıtları korunur; Şantiyeler’den geri alabilirsiniz.',
        confirm: 'Arşivle',
        done: 'Şantiye arşivlendi',
    },
    unarchive: { label: 'Arşivden çıkar', done: 'Şantiye yeniden aktif' },
    delete: {
        label: 'Şantiyeyi sil',
        title: 'Şantiye silinsin mi?',
        message: '{{name}} ve projeleri kalıcı olarak silinir. İşçileri listenizde kalır.',
        blocked: {
            title: 'Bu şantiye silinemez',
            message:
                '{{name}} için puantaj ya da para kaydı var. Bunun yerine arşivleyin: ana ekrandan kalkar, kayıtları korunur.',
        },
        done: 'Şantiye silindi',
        failed: 'Silinmedi',
    },
    form: {
        newTitle: 'Yeni şantiye',
        editTitle: 'Şantiyeyi düzenle',
        name: 'Şantiye adı',
        client: 'İşveren',
        addressNote: 'Adres notu',
        startDate: 'Başlangıç tarihi',
        endDate: 'Bitiş tarihi',
        status: 'Durum',
        saved: 'Şantiye kaydedildi',
    },
};
