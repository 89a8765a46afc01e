import Config from 'react-native-config';

/** Reads `API_URL` from the `.env` file of the native build. */
export function getReleaseApiUrl(): string {
  const apiUrl = Config.API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL "${apiUrl}" in .env must start with https://`);
  }
  return apiUrl.replace(/\/$/, '');
}
