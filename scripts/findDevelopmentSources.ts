import path from 'node:path';

const DEVELOPMENT_PATH_PATTERN = /^(dev|tests|bench|scripts)\/|node_modules\/react-native-web\//;

/** Returns the `sources` that must not ship, as paths relative to `projectRoot`. */
export function findDevelopmentSources(sources: readonly string[], projectRoot: string): string[] {
  return sources
    .map(source => path.relative(projectRoot, source).replaceAll(path.sep, '/'))
    .filter(source => DEVELOPMENT_PATH_PATTERN.test(source));
}
