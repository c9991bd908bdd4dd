// Runs the development stack. Without an argument Expo serves the dev entry; with `ios` or
// `android` it compiles a development build of the production entry and passes on any more.
import { lanNetwork } from 'lan-network';

import accounts from '../accounts.json';
import { getPort, getServiceUrl } from '../ports';
import {
  assertPortsAreFree,
  copyVendorFiles,
  exitWithError,
  runDatabaseCommand,
  runStack,
} from './processes';
import { getDevStack, type Stack } from './stack';

function printSummary({ portBase, databaseName }: Stack, apiUrl: string): void {
  const logins = accounts.map(
    ({ role, email, password }) => `  ${role.padEnd(10)}  ${email} / ${password}`,
  );

  console.log(`
Promyk is starting. Ctrl-C stops everything.

  App         ${getServiceUrl('localhost', portBase, 'app')}
  API         ${apiUrl}
  Mail inbox  ${getServiceUrl('localhost', portBase, 'mailInbox')}
  Push log    ${getServiceUrl('localhost', portBase, 'pushGateway')}/notifications
  Database    ${databaseName}

Test logins

${logins.join('\n')}
`);
}

async function startDevStack(nativeArguments: string[]): Promise<void> {
  const stack = getDevStack();
  const isNativeBuild = nativeArguments.length > 0;
  const expoCommand = isNativeBuild ? `run:${nativeArguments.join(' ')}` : 'start dev --go';
  const { address } = await lanNetwork();
  const apiUrl = getServiceUrl(address, stack.portBase, 'api');

  await assertPortsAreFree(stack);
  runDatabaseCommand(stack);
  copyVendorFiles();
  printSummary(stack, apiUrl);

  await runStack(stack, {
    apiFlags: '--reload',
    serverEnvironment: {
      PUBLIC_BASE_URL: apiUrl,
      ...(isNativeBuild && { APP_BASE_URL: 'promyk://' }),
    },
    appCommand: {
      name: 'expo',
      command: `expo ${expoCommand} --port ${getPort(stack.portBase, 'app')}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl },
      // Expo needs the terminal for its QR code and keyboard shortcuts.
      raw: true,
    },
  });
}

startDevStack(process.argv.slice(2)).catch(exitWithError);
