// Starts the server and Expo with the dev entry. Expo keeps running if the server cannot start.
require('./copy-canvaskit');

const { concurrently } = require('concurrently');

const PREVIEW_ORIGINS = ['http://localhost:8081', 'http://127.0.0.1:8081'];

const commands = [
  {
    command: 'npm run dev --silent --prefix server',
    env: { CORS_ORIGINS: PREVIEW_ORIGINS.join(',') },
  },
  { command: ['expo start dev', ...process.argv.slice(2)].join(' ') },
];

// Raw output keeps Expo's QR code and key commands.
concurrently(commands, { raw: true }).result.catch(() => {
  process.exitCode = 1;
});
