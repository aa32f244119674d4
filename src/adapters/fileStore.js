export const fileStore = {};
