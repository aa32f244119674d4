export const weatherSource = {};
