export const API_PORT = 4000;
export const STAND_IN_PORT = 4001;
export const BUNDLER_PORT = 8081;
