import { buildDatabaseUrl, DEV_SERVER_CARGO_ARGUMENTS, runCargo } from './environment';

// Each test creates its own database, and SQLx records those in one that the role must own.
const databaseUrl = buildDatabaseUrl('lagepunkt_test');
runCargo([...DEV_SERVER_CARGO_ARGUMENTS, 'create-database'], databaseUrl);
runCargo(['test', '--manifest-path', 'server/Cargo.toml', ...process.argv.slice(2)], databaseUrl);
