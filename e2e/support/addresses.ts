export const API_PORT = 8090;
export const PREVIEW_PORT = 8092;

/** Set both variables to test servers that are already running, such as those of `npm run dev`. */
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;
