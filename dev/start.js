// `npm run dev`: prepares the database, then runs the API, Metro and the browser preview.
const {concurrently} = require('concurrently');
const {password, users} = require('./logins.json');
const {PYTHON_OPTIONS, PYTHON_PATH, runPython} = require('./python');

const {API_PORT = 8000, METRO_PORT = 8081, PREVIEW_PORT = 5173} = process.env;
const API_URL = `http://127.0.0.1:${API_PORT}`;

runPython(['-m', 'dev.server', 'prepare-database']);

console.log(`
Browser preview  http://127.0.0.1:${PREVIEW_PORT}
API              ${API_URL}
Metro            http://127.0.0.1:${METRO_PORT}

Test logins of the fictional demo company. The password is ${password}
${users.map(user => `  ${user.email}`).join('\n')}

One-time codes, e-mail and SMS are printed here instead of being sent.
`);

const {result} = concurrently(
  [
    {
      name: 'api',
      command: `"${PYTHON_PATH}" -m dev.server serve-api --port ${API_PORT}`,
      ...PYTHON_OPTIONS,
    },
    {
      name: 'metro',
      command: `react-native start --host 127.0.0.1 --port ${METRO_PORT} --no-interactive`,
    },
    {
      name: 'preview',
      command: `vite --config dev/vite.config.mjs --port ${PREVIEW_PORT}`,
      env: {VITE_API_URL: API_URL},
    },
  ],
  {killOthersOn: ['failure', 'success']},
);
result.catch(() => process.exit(1));
