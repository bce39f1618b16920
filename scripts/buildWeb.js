// Usage: node scripts/buildWeb.js [outDir]
import { execFileSync } from 'node:child_process';
import { copyFile, cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const mobileDir = fileURLToPath(new URL('../mobile', import.meta.url));
const outDir = resolve(process.argv[2] ?? join(mobileDir, '..', 'web'));
// Expo writes only inside its project, and a failed build should leave the last good one alone.
const stagingDir = join(mobileDir, '.expo', `web-${process.pid}`);
const fromMobile = createRequire(join(mobileDir, 'package.json'));

const COMPRESSIBLE = /\.(js|css|html|wasm)$/;
const COMPRESSORS = {
  gz: (bytes) => promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }),
  br: (bytes) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
};

async function compress(file) {
  const bytes = await readFile(file);
  for (const [extension, pack] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${extension}`, await pack(bytes));
  }
}

const oldFiles = existsSync(outDir) ? await readdir(outDir) : [];
if (oldFiles.length > 0 && !oldFiles.includes('_expo')) {
  console.error(`${outDir} holds something other than a web build, so it was left alone.`);
  process.exit(1);
}

try {
  execFileSync(
    process.execPath,
    [fromMobile.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', stagingDir],
    {
      cwd: mobileDir,
      // Progress goes to standard error, because `npm pack` and `--json` own standard output.
      stdio: ['ignore', process.stderr, process.stderr],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  // The QR decoder would otherwise be fetched from a CDN. It must be the copy that its loader uses.
  const fromLoader = createRequire(fromMobile.resolve('barcode-detector'));
  await copyFile(
    fromLoader.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    join(stagingDir, 'zxing_reader.wasm'),
  );
  const files = await readdir(stagingDir, { recursive: true });
  await Promise.all(
    files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(join(stagingDir, file))),
  );
  await rm(outDir, { recursive: true, force: true });
  await cp(stagingDir, outDir, { recursive: true });
  console.error(`The web app is in ${outDir}`);
} finally {
  await rm(stagingDir, { recursive: true, force: true });
}
