import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY, runExpo } from './expo-cli';
import { runCheck } from './run-check';

const MAX_BUNDLE_BYTES = 6_000_000;
const ENTRY_POINT = '/apps/mobile/index.ts';
const DEVELOPMENT_FILE = /\/(dev|test)\//;

function findBundleErrors(platform: string, bundlePath: string): string[] {
  const byteCount = statSync(bundlePath).size;
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const projectSources = sources.filter((source) => !source.includes('/node_modules/'));
  const developmentSources = projectSources.filter((source) => DEVELOPMENT_FILE.test(source));
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} files`,
  );

  const errors = developmentSources.map((source) => `must not contain ${source}`);
  if (!projectSources.includes(ENTRY_POINT)) errors.push(`must contain ${ENTRY_POINT}`);
  if (byteCount > MAX_BUNDLE_BYTES) {
    errors.push(`must be at most ${MAX_BUNDLE_BYTES} bytes, received ${byteCount}`);
  }
  return errors.map((error) => `The ${platform} bundle ${error}`);
}

runCheck((outputDirectory) => {
  console.log('Exporting the iOS and Android bundles…');
  runExpo(MOBILE_DIRECTORY, ['export', '--source-maps', '--output-dir', outputDirectory]);
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const errors = ['ios', 'android'].flatMap((platform) =>
    findBundleErrors(platform, path.join(outputDirectory, metadata.fileMetadata[platform].bundle)),
  );
  assert(errors.length === 0, errors.join('\n'));
});
