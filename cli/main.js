#!/usr/bin/env node
import { Command } from 'commander';
import { startStandIn } from './standIn/index.js';

const program = new Command('smart-cable');

program
  .command('stand-in')
  .option('--port <port>', 'HTTP port', Number, 8080)
  .option('--mqtt-port <port>', 'MQTT port', Number, 1883)
  .option('--now <time>', 'where the clock starts')
  .option('--web-dir <dir>', 'the web build')
  .option('--json', 'print the addresses as JSON')
  .action(async ({ json: _json, ...settings }) => {
    const standIn = await startStandIn(settings);
    console.log(JSON.stringify({ url: standIn.url, mqtt: standIn.mqttUrl }));
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, standIn.stop);
  });

await program.parseAsync();
