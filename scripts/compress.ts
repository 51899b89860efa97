import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Writes a compressed copy beside each built file, so that the server spends nothing on it.

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compress(path: string) {
  const content = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI));
}

for (const folder of process.argv.slice(2)) {
  const names = await readdir(folder, { recursive: true });
  const compressible = names.filter((name) => /\.(js|css|svg|ttf|wasm)$/.test(name));
  await Promise.all(compressible.map((name) => compress(join(folder, name))));
}
