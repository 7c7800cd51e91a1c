// Starts the development server, Metro for the phone, and the browser preview.
import { spawnSync } from 'node:child_process';
import concurrently from 'concurrently';

const previewPort = process.env.DEV_PREVIEW_PORT ?? '8082';

const PREREQUISITES = [
  {
    command: 'poetry --version',
    message:
      'Poetry is not on PATH. Install Poetry 2 with Python 3.11 or later.',
  },
  {
    command: 'poetry -C server run python -c "import fastapi"',
    message:
      "The server's packages are not installed. Run: poetry -C server install",
  },
];

for (const { command, message } of PREREQUISITES) {
  if (spawnSync(command, { shell: true, stdio: 'ignore' }).status !== 0) {
    console.error(message);
    process.exit(1);
  }
}

console.log(`Browser preview: http://localhost:${previewPort}`);

const { result } = concurrently(
  [
    { name: 'server', command: 'poetry -C server run python -m dev' },
    { name: 'metro', command: 'react-native start --no-interactive' },
    {
      name: 'preview',
      command: `metro serve --config dev/preview/metro.config.js --port ${previewPort}`,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

// Each process has already printed its own error.
result.catch(() => {
  process.exitCode = 1;
});
