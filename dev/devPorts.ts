/** The fakes listen on the ports that follow it. */
export const DEV_API_PORT = 3400;
export const PREVIEW_PORT = 5173;
export const METRO_PORT = 8081;
