import { execSync } from 'node:child_process';

// orval exits with 0 on an invalid document, and only prints a warning.
const output = execSync('orval 2>&1', { encoding: 'utf8' });
if (/warn|error|fail|⚠/i.test(output)) throw new Error(`orval reported a problem:\n${output}`);

execSync('prettier --write --log-level warn mobile/src/shared/api/generated', { stdio: 'inherit' });
