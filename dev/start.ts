import type { CloseEvent } from 'concurrently';

import { runMain } from '../tools/runMain';
import { type Addresses, formatLocalUrl, listNetworkUrls, resolveAddresses } from './addresses';
import {
    createPhoneCommand,
    createPreviewCommand,
    createServerCommand,
    SERVER_COMMAND_NAME,
} from './commands';
import { getDatabaseUrl } from './database';
import { prepareServer } from './serverPrerequisites';

const NO_SERVER_MESSAGE = 'The app runs without the server, but cannot send feedback.';

function printAddresses({ server, metroPort, previewPort }: Addresses, hasServer: boolean): void {
    const serverStatus = hasServer
        ? `${formatLocalUrl(server)} (its first build takes a few minutes)`
        : 'not started';
    console.log(`  Browser preview  http://localhost:${previewPort}`);
    console.log(`  Phone (Metro)    ${listNetworkUrls(metroPort).join(' or ')}`);
    console.log(`  Feedback server  ${serverStatus}`);
    console.log('\nPress Ctrl-C to stop.\n');
}

function reportUnexpectedExit({ command, exitCode, killed }: CloseEvent): void {
    if (killed || exitCode === 0) {
        return;
    }
    console.error(`\n"${command.name}" has stopped. Fix the cause above and restart npm run dev.`);
    if (command.name === SERVER_COMMAND_NAME) {
        console.error(`${NO_SERVER_MESSAGE}\n`);
    }
}

async function main(): Promise<void> {
    const addresses = await resolveAddresses(process.env.BIND_ADDRESS);
    const errorMessage = await prepareServer(getDatabaseUrl());
    const hasServer = errorMessage === null;
    printAddresses(addresses, hasServer);
    if (!hasServer) {
        console.error(`${errorMessage}\n${NO_SERVER_MESSAGE}\n`);
    }

    // tsx would convert a static import of this ES module to CommonJS, which breaks it.
    const { concurrently } = await import('concurrently');
    const appCommands = [createPhoneCommand(addresses), createPreviewCommand(addresses)];
    const { commands, result } = concurrently(
        hasServer ? [createServerCommand(addresses), ...appCommands] : appCommands,
        {
            prefixColors: ['auto'],
            padPrefix: true,
            // The phone command reads Ctrl-C as a key and exits with 0, so no SIGINT is raised.
            killOthersOn: 'success',
            successCondition: 'first',
        },
    );
    commands.forEach((command) => command.close.subscribe(reportUnexpectedExit));
    await result.catch(() => {
        process.exitCode = 1;
    });
}

void runMain(main);
