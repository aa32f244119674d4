export default {
    title: 'Uygulama kilidi',
    detail: 'Parmak izi, yüz ya da telefon şifresi',
    turnedOn: 'Uygulama kilidi devrede',
    turnedOff: 'Uygulama kilidi kaldırıldı',
    notChanged: 'Kilit ayarı değişmedi',
    prompt: 'Kimliğinizi doğrulayın',
    usePasscode: 'Şifreyi kullan',
    lockedTitle: 'Kalfa kilitli',
    lockedMessage: 'Parmak izi, yüz ya da telefon şifrenizle açın.',
    unlock: 'Kilidi aç',
    noCredentialTitle: 'Bu telefonda ekran kilidi yok',
    noCredentialMessage:
        'Kalfa kimliğinizi doğrulayamıyor. Telefon ayarlarından ekran kilidi ya da parmak izi ekleyin veya uygulama kilidini kaldırın.',
    turnOff: 'Uygulama kilidini kaldır',
    errors: {
        NO_DEVICE_CREDENTIAL:
            'Önce telefon ayarlarından ekran kilidi koyun. Android 10 ve öncesinde parmak izi gerekir.',
        AUTHENTICATION_FAILED:
            'Telefon kimliğinizi doğrulayamadı. Tekrar deneyin. Çok deneme yaptıysanız önce telefonu kilitleyip açın.',
    },
};
