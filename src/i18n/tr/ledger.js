export default {
    lockedTitle: 'Defteriniz kilitli',
    updateTitle: 'Kalfa güncellenmeli',
    retry: 'Tekrar dene',
    recovery: 'Yine açılmıyorsa',
    restoreDetail: 'Dosya ve parolası gerekir',
    keptAside: 'Kilitli defter bu telefonda ayrıca saklanır. Üzerine hiçbir şey yazılmaz.',
    launchIncomplete: 'Kalfa tam olarak başlatılamadı',
    typeWord: 'Onaylamak için {{word}} yazın',
    newLedger: {
        title: 'Yeni defter aç',
        detail: 'Boş bir defterle başlayın',
        warningTitle: 'Boş bir defterle başlayacaksınız',
        warning:
            'Kalfa kilitli defteri artık açmaz. Önce telefonu yeniden başlatıp tekrar deneyin ya da bir yedeği geri yükleyin.',
        word: 'YENİ',
        confirm: 'Yeni defteri aç',
        failed: 'Açılmadı',
        done: 'Yeni defter açıldı',
    },
    deleteAll: {
        title: 'Tüm verileri sil',
        warningTitle: 'Bu işlem geri alınamaz',
        warning:
            'Tüm kayıtlar, hatırlatıcılar ve ayarlar bu telefondan silinir. Paylaştığınız dosyalar gönderdiğiniz yerde kalır.',
        word: 'SİL',
        confirm: 'Her şeyi sil',
        failed: 'Silme tamamlanmadı',
        done: 'Tüm veriler silindi',
    },
    errors: {
        TYPED_WORD_DIFFERS: 'Yukarıdaki kelimeyi yazın.',
    },
};
