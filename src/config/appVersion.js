// Equals package.json's `version`, which a test checks. An import would bundle that whole file.
export const APP_VERSION = '1.0.0';
