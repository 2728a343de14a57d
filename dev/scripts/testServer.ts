import { buildDatabaseUrl, runCargo } from './environment';

// Each test creates its own database, through a connection to one that already exists.
runCargo(['test', '--manifest-path', 'server/Cargo.toml'], buildDatabaseUrl('postgres'));
