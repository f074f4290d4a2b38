import concurrently from 'concurrently';

// `raw` hands Expo the terminal, which its QR code and keys need.
const { commands, result } = concurrently(['npm run -s dev:server', 'npm run -s dev:app'], {
  raw: true,
  successCondition: 'command-1',
});
const [server, app] = commands;

// Expo reads Ctrl-C as a key, so the server receives no signal. The reverse must not apply: the
// app keeps running when the server exits because PostgreSQL is unreachable.
app?.close.subscribe(() => server?.kill());

result.catch(() => {
  process.exitCode = 1;
});
