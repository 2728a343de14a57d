import { DATABASE_URL, DEV_SERVER_CARGO_ARGUMENTS, runCargo } from './environment';

runCargo([...DEV_SERVER_CARGO_ARGUMENTS, 'add-listing', ...process.argv.slice(2)], DATABASE_URL);
