import { loadBundledNetwork } from '../src/domain/network/bundledNetwork';
import { runCommand } from './plan-route/runCommand';

const { exitCode, output } = runCommand(process.argv.slice(2), loadBundledNetwork(), Date.now());
(exitCode === 0 ? console.log : console.error)(output);
process.exitCode = exitCode;
