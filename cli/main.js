#!/usr/bin/env node
import { listenForStop } from './stopping.js';

// Before anything else loads, so that a signal during start-up also ends in a clean stop.
const stopping = listenForStop();

// A reader that has gone, as in `smart-cable list | head`, is no reason to crash.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});

const { runProgram } = await import('./program.js');
await runProgram(stopping);
