import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile();

export const DATABASE_URL: string =
  process.env.DATABASE_URL || 'postgres://localhost/lagepunkt_dev';

export const DEV_SERVER_CARGO_ARGUMENTS = [
  'run',
  '--manifest-path',
  'server/Cargo.toml',
  '--bin',
  'lagepunkt-dev',
  '--',
];

/** Lets Expo start without reaching its own servers, and without asking questions. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Returns the address of another database on the PostgreSQL server of `DATABASE_URL`. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs cargo, and exits with its status if it fails. */
export function runCargo(cargoArguments: string[], databaseUrl: string): void {
  const { status, error } = spawnSync('cargo', cargoArguments, {
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
