export default {
    form: {
        newTitle: 'Yeni şantiye',
        editTitle: 'Şantiyeyi düzenle',
        name: 'Ad',
        client: 'İşveren',
        addressNote: 'Adres notu',
        startDate: 'Başlangıç tarihi',
        endDate: 'Bitiş tarihi',
        status: 'Durum',
        saved: 'Şantiye kaydedildi',
    },
};
