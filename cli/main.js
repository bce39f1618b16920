#!/usr/bin/env node
import { listenForStop } from './stopping.js';

// Before anything else loads, so that a signal during start-up also ends in a clean stop.
const stopping = listenForStop();

const { runProgram } = await import('./program.js');
await runProgram(process.argv.slice(2), stopping);
