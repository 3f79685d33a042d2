// Prepares the database, then runs the API, the Celery processes and Expo until one exits or Ctrl-C is pressed.
const { spawnSync } = require('node:child_process');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { parseArgs } = require('node:util');
const { concurrently } = require('concurrently');

const { ROOT_DIRECTORY, developmentEnvironment } = require('./environment');

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const LOOPBACK_ADDRESS = '127.0.0.1';
const STARTUP_POLL_INTERVAL_MS = 300;
const { API_PORT, APP_PORT } = developmentEnvironment;

const { values: options } = parseArgs({
  options: {
    'server-only': { type: 'boolean' },
    phone: { type: 'boolean' },
    // For Playwright: no scheduler, no reload on change and no initial scenario.
    e2e: { type: 'boolean' },
  },
});
const hasApp = !options['server-only'];
const hostAddress = options.phone ? getLanAddress() : LOOPBACK_ADDRESS;
const apiUrl = `http://${hostAddress}:${API_PORT}`;
const appUrl = `http://${options.phone ? hostAddress : 'localhost'}:${APP_PORT}`;
const serverEnvironment = { ...developmentEnvironment, API_URL: apiUrl, DJANGO_SETTINGS_MODULE: 'dev.settings' };

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function getLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  return (
    process.env.LAN_ADDRESS ??
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ??
    exitWithMessage("No local network was found. Join the phone's network, or set LAN_ADDRESS.")
  );
}

function isPortInUse(port) {
  return new Promise((resolve) => {
    const socket = net.connect(port, options.phone ? hostAddress : 'localhost');
    socket.once('error', () => resolve(false));
    socket.once('connect', () => socket.end(() => resolve(true)));
  });
}

async function requireFreePort(variableName) {
  const port = developmentEnvironment[variableName];
  if (await isPortInUse(port)) {
    exitWithMessage(`Port ${port} is in use. Stop the process that uses it, or set ${variableName} to another port.`);
  }
}

function findPython() {
  const { stdout, error } = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (error) exitWithMessage('Poetry is not on PATH. Install it, then run `poetry -C server install`.');
  const python = stdout.trim();
  if (spawnSync(python || 'false', ['-c', 'import django']).status !== 0) {
    exitWithMessage("The server's packages are not installed. Run `poetry -C server install`.");
  }
  return python;
}

function runPython(python, args) {
  const env = { ...process.env, ...serverEnvironment };
  const { status } = spawnSync(python, args, { cwd: SERVER_DIRECTORY, env, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

function getServerCommands(python) {
  const celery = 'celery --app config --quiet';
  // The prefork pool fails on macOS. Each queue has its own worker, so that answers never wait behind syncs.
  const worker = `${celery} worker --pool threads --concurrency 4 --without-mingle --without-gossip`;
  const commands = {
    api: `uvicorn config.asgi:application --host ${hostAddress} --port ${API_PORT} --log-level warning ${options.e2e ? '' : '--reload'}`,
    worker: `${worker} --queues default --hostname default@%h`,
    answers: `${worker} --queues answers --hostname answers@%h`,
    ...(!options.e2e && { scheduler: `${celery} beat` }),
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command: `"${python}" -m ${command}`,
    cwd: SERVER_DIRECTORY,
    env: serverEnvironment,
  }));
}

function getAppCommand() {
  const hostOptions = options.phone ? '--dev-client --lan' : '--localhost';
  return {
    name: 'app',
    command: `setup-skia-web dev/public >/dev/null && expo start ${hostOptions} --port ${APP_PORT} dev`,
    cwd: ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: hostAddress },
  };
}

async function printAddressesWhenReady() {
  for (const port of hasApp ? [API_PORT, APP_PORT] : [API_PORT]) {
    while (!(await isPortInUse(port))) await sleep(STARTUP_POLL_INTERVAL_MS, undefined, { ref: false });
  }
  console.log(`\nAPI: ${apiUrl}\nControls for the fake providers: ${apiUrl}/dev`);
  if (hasApp) console.log(`Open the app ${options.phone ? 'in the development client' : 'in a browser'}: ${appUrl}\n`);
}

async function main() {
  await requireFreePort('API_PORT');
  if (hasApp) await requireFreePort('APP_PORT');

  const python = findPython();
  runPython(python, ['-m', 'dev.prepare_services']);
  runPython(python, ['manage.py', 'migrate', '--verbosity', '0']);
  if (!options.e2e) runPython(python, ['manage.py', 'load_default_scenario']);

  const commands = [...getServerCommands(python), ...(hasApp ? [getAppCommand()] : [])];
  const { result } = concurrently(commands, { killOthersOn: ['failure', 'success'], prefixColors: 'auto' });
  void printAddressesWhenReady();
  await result.catch(() => process.exit(1));
}

void main();
