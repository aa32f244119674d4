export const locationSource = {};
