import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import { PORT_COUNT } from '../ports';
import { getServerEnvironment, type Stack } from './stack';

const RUN_PYTHON_MODULE = 'poetry -C server run python -m';

const VENDOR_DIRECTORY = 'dev/public/vendor';
const VENDOR_FILES = [
  'assets/logo.svg',
  'node_modules/pdfjs-dist/legacy/build/pdf.min.mjs',
  'node_modules/pdfjs-dist/legacy/build/pdf.worker.min.mjs',
];

/** Runs a shell command to its end. If it fails, it has printed why, and this process exits. */
export function runCommand(command: string, environment: Record<string, string> = {}): void {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });

  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function runDatabaseCommand(stack: Stack, flags = ''): void {
  runCommand(`${RUN_PYTHON_MODULE} dev.database ${flags}`, getServerEnvironment(stack));
}

export async function assertPortsAreFree({ portBase }: Stack): Promise<void> {
  for (let port = portBase; port < portBase + PORT_COUNT; port += 1) {
    const server = createServer().listen(port);

    try {
      await once(server, 'listening');
    } catch {
      throw new Error(`Port ${port} is in use: free it, or set PROMYK_PORT_BASE`);
    }

    await once(server.close(), 'close');
  }
}

/** Copies the static files that dev/public/index.html loads from outside the bundle. */
export function copyVendorFiles(): void {
  mkdirSync(VENDOR_DIRECTORY, { recursive: true });

  for (const file of VENDOR_FILES) {
    copyFileSync(file, path.join(VENDOR_DIRECTORY, path.basename(file)));
  }
}

type RunStackOptions = {
  appCommand: ConcurrentlyCommandInput;
  apiFlags?: string;
  serverEnvironment: Record<string, string>;
};

/** Runs every process of the stack until one of them exits or this process gets a signal. */
export async function runStack(
  stack: Stack,
  { appCommand, apiFlags = '', serverEnvironment }: RunStackOptions,
): Promise<void> {
  const env = { ...getServerEnvironment(stack), ...serverEnvironment };
  const commands = [
    { name: 'api', command: `${RUN_PYTHON_MODULE} dev.api ${apiFlags}`, env },
    { name: 'worker', command: `${RUN_PYTHON_MODULE} dev.worker`, env },
    { name: 'mail', command: `${RUN_PYTHON_MODULE} dev.mail_sink`, env },
    { name: 'push', command: `${RUN_PYTHON_MODULE} dev.push_gateway`, env },
    appCommand,
  ];

  const { result } = concurrently(commands, {
    prefix: 'name',
    prefixColors: ['auto'],
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });

  // The failed process has already printed its error.
  await result.catch(() => {
    process.exitCode = 1;
  });
}

export function exitWithError(error: Error): void {
  console.error(error.message);
  process.exit(1);
}
