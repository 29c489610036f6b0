/** `localStorage` keys, which the end-to-end tests also set. */
export const API_URL_KEY = 'plotling.apiUrl';
export const TOKEN_KEY = 'plotling.token';
