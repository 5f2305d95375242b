// npm run simulate -- --operations 10000 --seed 7
const {parseArgs} = require('node:util');
const {Simulation} = require('./Simulation');
const {compileApp} = require('./appProcess');
const {startBackend} = require('./backend');

const PROGRESS_INTERVAL_MS = 30_000;
const MAX_PRINTED_VIOLATION_COUNT = 20;

const printReport = ({entries, countsByGroup, violations}) => {
  for (const [group, counts] of Object.entries(countsByGroup).sort()) {
    const parts = Object.entries(counts).map(([name, count]) => `${name} ${count}`);
    console.log(`${group}: ${parts.sort().join(', ')}\n`);
  }
  violations.slice(0, MAX_PRINTED_VIOLATION_COUNT).forEach(violation => console.log(violation));
  console.log(`${entries.size} operations, ${violations.length} violations`);
};

const runSimulation = async () => {
  const {values} = parseArgs({
    options: {
      operations: {type: 'string', default: '1000'},
      seed: {type: 'string', default: String(Date.now())},
    },
  });
  const operationCount = Number(values.operations);
  if (!Number.isInteger(operationCount) || operationCount < 1) {
    throw new Error(`--operations must be a positive integer, got ${values.operations}`);
  }
  console.log(`Simulating ${operationCount} operations with seed ${values.seed}\n`);
  const [backend, app] = await Promise.all([startBackend(), compileApp()]);
  const simulation = new Simulation({seed: values.seed, operationCount, backend, ...app});
  const {journal} = simulation;
  setInterval(
    () =>
      console.log(
        `${journal.entries.size} operations saved, ${journal.violations.length} violations`,
      ),
    PROGRESS_INTERVAL_MS,
  );
  await simulation.runOperations().catch(error => journal.violations.unshift(error));
  printReport(journal);
  await backend.stopBackend();
  // The devices' retry timers would keep the process alive.
  process.exit(journal.violations.length > 0 ? 1 : 0);
};

runSimulation();
