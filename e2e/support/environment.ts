import which from 'which';

export const API_PORT = 3900;
export const APP_PORT = 8900;
export const SMTP_PORT = 2900;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const TIME_ZONE = 'Asia/Kolkata';

const DEFAULT_DATABASE_URL = 'postgres://ritu:ritu@127.0.0.1:5432/ritu';

/** A database of its own beside the one that DATABASE_URL names. */
export function getDatabaseUrl(suffix = 'e2e') {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname += `_${suffix}`;
  return url.href;
}

export function getChromiumPath() {
  const path = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!path)
    throw new Error(
      'Put chromium on PATH, or set CHROMIUM_PATH to a Chromium or Chrome executable',
    );
  return path;
}
