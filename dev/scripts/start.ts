import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

import { DATABASE_URL, DEV_SERVER_CARGO_ARGUMENTS, EXPO_ENVIRONMENT } from './environment';

const API_PORT = 8080;
const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

/** Returns the address under which a phone on the same network reaches this computer. */
function findNetworkHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}

const networkHost = process.env.DEV_HOST || findNetworkHost();
const apiUrl = `http://${networkHost}:${API_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

console.log(`
  Browser preview   ${previewUrl}
  Phone             http://${networkHost}:${PHONE_PORT} (in a development build)
  API and website   ${apiUrl}

  The first start compiles the server, which takes a few minutes.
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `cargo ${DEV_SERVER_CARGO_ARGUMENTS.join(' ')} serve`,
      env: {
        DATABASE_URL,
        BIND_ADDRESS: `0.0.0.0:${API_PORT}`,
        PUBLIC_URL: apiUrl,
        CORS_ORIGINS: `${previewUrl},http://127.0.0.1:${PREVIEW_PORT}`,
      },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${PHONE_PORT}`,
      cwd: 'mobile',
      env: { ...EXPO_ENVIRONMENT, APP_VARIANT: 'development', EXPO_PUBLIC_API_URL: apiUrl },
    },
    {
      name: 'preview',
      command: `expo start --port ${PREVIEW_PORT}`,
      cwd: 'dev/preview',
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` },
    },
  ],
  { prefixColors: ['auto'], killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
