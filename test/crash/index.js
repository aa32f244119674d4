// Kills a child process with SIGKILL during attendance saves, paydays and restores on a real
// encrypted ledger. After each kill, the ledger must be exactly as after the last acknowledged
// write or exactly as after the interrupted one.
//
// Usage: npm run test:crash -- [--count 200] [--seed 1]
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import fc from 'fast-check';

import { findInvariantViolations } from '../support/invariants';
import { copyTemplate, createFixture, hashState, listExpectedHashes } from './fixture';
import { buildChild, runChild } from './runChild';
import { launchLedger, WORKLOADS } from './workloads';

const FRACTION_STEP_COUNT = 10_000;

async function createPlan(fixture, workloadName) {
    const childOptions = { directory: copyTemplate(fixture), workloadName, fixture };
    const { durationMs } = await runChild(childOptions, null);
    const expectedHashes = await listExpectedHashes(fixture, workloadName);
    return { workloadName, durationMs, expectedHashes, rolledBackCount: 0, committedCount: 0 };
}

/** If the child finishes before the kill, it runs again with a shorter delay. */
async function killDuringWorkload(fixture, workloadName, killDelayMs) {
    const directory = copyTemplate(fixture);
    const { acknowledgedCount } = await runChild({ directory, workloadName, fixture }, killDelayMs);
    if (acknowledgedCount < WORKLOADS[workloadName].stepCount) {
        return { directory, acknowledgedCount };
    }
    fs.rmSync(directory, { recursive: true });
    return killDuringWorkload(fixture, workloadName, killDelayMs * 0.7);
}

async function assertLedgerSound(context) {
    const { integrity_check: integrity } = await context.database.runExclusive((connection) =>
        connection.getFirstRow('PRAGMA integrity_check'),
    );
    const problems = integrity === 'ok' ? await findInvariantViolations(context) : [integrity];
    if (problems.length > 0) {
        throw new Error(problems.join('; '));
    }
}

/** Throws if the ledger is unsound, has lost an acknowledged write or holds part of one. */
async function runTrial(fixture, plan, killFraction) {
    const { directory, acknowledgedCount } = await killDuringWorkload(
        fixture,
        plan.workloadName,
        killFraction * plan.durationMs,
    );
    const { context } = await launchLedger(directory);
    try {
        await assertLedgerSound(context);
        const hash = await hashState(context);
        if (hash === plan.expectedHashes[acknowledgedCount]) {
            plan.rolledBackCount += 1;
        } else if (hash === plan.expectedHashes[acknowledgedCount + 1]) {
            plan.committedCount += 1;
        } else {
            throw new Error(`unexpected state after acknowledgedCount=${acknowledgedCount}`);
        }
    } finally {
        await context.database.close();
        fs.rmSync(directory, { recursive: true });
    }
}

function parseOptions() {
    const { values } = parseArgs({
        options: {
            count: { type: 'string', default: '200' },
            seed: { type: 'string', default: '1' },
        },
    });
    const [count, seed] = [values.count, values.seed].map(Number);
    if (!Number.isInteger(count) || count < 1 || !Number.isInteger(seed)) {
        throw new Error('--count must be a positive integer, and --seed an integer');
    }
    return { count, seed };
}

async function runTrials(rootDirectory, { count, seed }) {
    await buildChild();
    const fixture = await createFixture(rootDirectory);
    const plans = [];
    for (const workloadName of Object.keys(WORKLOADS)) {
        plans.push(await createPlan(fixture, workloadName));
    }
    const killPoints = fc.sample(fc.noBias(fc.nat(FRACTION_STEP_COUNT)), { seed, numRuns: count });
    let failedCount = 0;
    for (const [trialIndex, killPoint] of killPoints.entries()) {
        const plan = plans[trialIndex % plans.length];
        try {
            await runTrial(fixture, plan, killPoint / FRACTION_STEP_COUNT);
        } catch (error) {
            failedCount += 1;
            console.log(
                `trial ${trialIndex} (${plan.workloadName}, seed ${seed}): ${error.message}`,
            );
        }
    }
    for (const { workloadName, rolledBackCount, committedCount } of plans) {
        console.log(
            `${workloadName}: ${rolledBackCount} killed before the commit, ${committedCount} after it`,
        );
    }
    console.log(`${count - failedCount} passed, ${failedCount} failed`);
    process.exitCode = failedCount > 0 ? 1 : 0;
}

const options = parseOptions();
const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'kalfa-crash-'));
runTrials(temporaryDirectory, options).finally(() =>
    fs.rmSync(temporaryDirectory, { recursive: true }),
);
