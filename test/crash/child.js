// Runs one workload until it is killed. Prints a line when it is ready, and one after each step.
import fs from 'node:fs';

import { launchLedger, WORKLOADS } from './workloads';

async function runWorkload({ directory, workloadName, fixture }) {
    const { stepCount, runStep } = WORKLOADS[workloadName];
    const ledger = await launchLedger(directory);
    // A synchronous write reaches the parent even if the kill follows at once.
    fs.writeSync(1, 'ready\n');
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
        await runStep(ledger, fixture, stepIndex);
        fs.writeSync(1, 'acknowledged\n');
    }
}

runWorkload(JSON.parse(process.argv[2]));
