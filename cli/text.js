import { readFileSync } from 'node:fs';

const WHY_NOT = {
  ENOENT: 'there is no such file or folder',
  EACCES: 'this user is not allowed to',
  EISDIR: 'it is a folder',
  ENOTDIR: 'a file is in the way of its folder',
  EEXIST: 'a file is in the way of its folder',
};

/** A failed connection to a name with several addresses has a code but no message. */
export const reasonOf = (error) => WHY_NOT[error.code] ?? (error.message || error.code);

export function decodeText(bytes, name) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`Cannot read ${name}: save it as UTF-8.`);
  }
}

export function readText(file) {
  let bytes;
  try {
    bytes = readFileSync(file);
  } catch (error) {
    throw new Error(`Cannot read ${file}: ${reasonOf(error)}.`);
  }
  return decodeText(bytes, file);
}

/** Rows of cells as lines, with the columns aligned. */
export function alignColumns(rows) {
  const widths = rows[0].map((_, column) =>
    rows.reduce((widest, row) => Math.max(widest, row[column].length), 0),
  );
  const pad = (cell, column) => cell.padEnd(widths[column]);
  return rows.map((row) => row.map(pad).join('  ').trimEnd()).join('\n');
}

export const printJson = (value) => console.log(JSON.stringify(value));
