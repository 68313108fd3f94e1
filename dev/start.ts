import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { runScript } from '../scripts/runScript';
import { startConsoleBackend } from './backend/startConsoleBackend';
import { startGameServers } from './gameServers/startGameServers';
import { DEV_PORTS } from './ports';

function printInstructions(isLive: boolean): void {
  console.log(`
Browser preview   http://localhost:${DEV_PORTS.expo}   (${isLive ? 'live game data' : 'sample data'})
Android phone     Install a development build once with "npm run android". Then, over USB:
                    adb reverse tcp:${DEV_PORTS.expo} tcp:${DEV_PORTS.expo}
                    adb reverse tcp:${DEV_PORTS.backend} tcp:${DEV_PORTS.backend}
                  Open Runeside and connect to http://localhost:${DEV_PORTS.expo}.
Press Ctrl-C to stop.
`);
}

runScript(async () => {
  const { values } = parseArgs({ options: { live: { type: 'boolean', default: false } } });
  const gameServers = await startGameServers({ port: DEV_PORTS.gameServers, isLive: values.live });
  const backend = await startConsoleBackend(DEV_PORTS.backend);
  printInstructions(values.live);

  const expoArguments = ['start', '--dev-client', '--localhost', '--port', String(DEV_PORTS.expo)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: __dirname,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_LIVE_DATA: String(values.live) },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  const [exitCode] = (await once(expo, 'exit')) as [number | null];
  await Promise.all([gameServers.stop(), backend?.stop()]);
  process.exit(exitCode ?? 0);
});
