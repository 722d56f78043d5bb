import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function readProjectBytes(filePath: string): Buffer {
  return readFileSync(path.join(PROJECT_ROOT, filePath));
}

export function readProjectText(filePath: string): string {
  return readProjectBytes(filePath).toString('utf8');
}

export function listFileNames(directory: string, extension: string): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory))
    .filter(fileName => fileName.endsWith(extension))
    .sort();
}

/** Returns trimmed lines, so that a commented-out setting does not equal an active one. */
export function readProjectLines(filePath: string): string[] {
  return readProjectText(filePath)
    .split('\n')
    .map(line => line.trim());
}
