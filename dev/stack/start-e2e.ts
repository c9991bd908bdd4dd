// Runs the end-to-end stack: a new database and the exported dev entry. Playwright starts it.
import { getPort } from '../ports';
import {
  assertPortsAreFree,
  copyVendorFiles,
  exitWithError,
  runCommand,
  runDatabaseCommand,
  runStack,
} from './processes';
import { getE2eStack } from './stack';

async function startE2eStack(): Promise<void> {
  const stack = getE2eStack();

  await assertPortsAreFree(stack);
  runDatabaseCommand(stack, '--recreate');
  copyVendorFiles();
  runCommand('cd dev && expo export --platform web');

  await runStack(stack, {
    serverEnvironment: { BIND_HOST: '127.0.0.1' },
    appCommand: {
      name: 'app',
      command: `sirv dev/dist --single --quiet --port ${getPort(stack.portBase, 'app')}`,
    },
  });
}

startE2eStack().catch(exitWithError);
