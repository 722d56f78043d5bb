import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { findDevelopmentSources } from './findDevelopmentSources';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const PLATFORMS = ['android', 'ios'];
const HERMESC_BY_HOST_OS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function runCommand(executable: string, args: string[]): void {
  execFileSync(executable, args, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

function getHermescPath(): string {
  const executable = HERMESC_BY_HOST_OS[process.platform];
  if (!executable) {
    throw new Error(`hermes-compiler has no executable for host OS "${process.platform}"`);
  }
  return path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', executable);
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const developmentSources = findDevelopmentSources(sources, PROJECT_ROOT);
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code:\n${developmentSources.join('\n')}`);
  }
}

function buildBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native release builds, which leave optimization to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertNoDevelopmentSources(sourceMapPath);
  runCommand(getHermescPath(), ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const sizeMb = statSync(bytecodePath).size / 1_000_000;
  console.log(`${path.relative(PROJECT_ROOT, bytecodePath)}: ${sizeMb.toFixed(1)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
PLATFORMS.forEach(buildBundle);
