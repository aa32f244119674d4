export default {
    lockedTitle: 'Defteriniz kilitli',
    retry: 'Yeniden dene',
};
