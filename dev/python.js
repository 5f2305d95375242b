// Runs the server's Python in server/, on any operating system: node dev/python.js -m pytest
const {spawnSync} = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  '.venv',
  process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
);

/** Options for a child process that imports `dhuri` and `dev.server`. */
const PYTHON_OPTIONS = {cwd: SERVER_DIRECTORY, env: {...process.env, PYTHONPATH: ROOT_DIRECTORY}};

const hasServerPackages = () => {
  const script = 'import importlib.util; exit(not importlib.util.find_spec("sqlmodel"))';
  return spawnSync(PYTHON_PATH, ['-c', script]).status === 0;
};

/** Ends this process with Python's exit code if Python fails. */
const runPython = args => {
  if (!hasServerPackages()) {
    console.error(
      "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock",
    );
    process.exit(1);
  }
  const {status} = spawnSync(PYTHON_PATH, args, {...PYTHON_OPTIONS, stdio: 'inherit'});
  if (status !== 0) {
    process.exit(status ?? 1);
  }
};

if (require.main === module) {
  runPython(process.argv.slice(2));
}

module.exports = {PYTHON_OPTIONS, PYTHON_PATH, runPython};
