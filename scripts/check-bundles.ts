import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY, runExpo } from './expo-cli';
import { runCheck } from './run-check';

const MAX_BUNDLE_BYTES = 6_000_000;
const ENTRY_POINT = '/apps/mobile/index.ts';
const DEVELOPMENT_FILE = /\/(dev|test)\//;
/** React Native ships `hermesc` for Linux as an x64 binary only. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function findBundleErrors(platform: string, bundlePath: string): string[] {
  const byteCount = statSync(bundlePath).size;
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const projectSources = sources.filter((source) => !source.includes('/node_modules/'));
  const developmentSources = projectSources.filter((source) => DEVELOPMENT_FILE.test(source));
  const sizeText = HAS_HERMES_COMPILER
    ? `${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`
    : `size unchecked, because hermesc has no binary for ${process.arch} Linux`;
  console.log(`${platform}: ${sources.length} files, ${sizeText}`);

  const errors = developmentSources.map((source) => `must not contain ${source}`);
  if (!projectSources.includes(ENTRY_POINT)) errors.push(`must contain ${ENTRY_POINT}`);
  if (HAS_HERMES_COMPILER && byteCount > MAX_BUNDLE_BYTES) {
    errors.push(`must be at most ${MAX_BUNDLE_BYTES} bytes, received ${byteCount}`);
  }
  return errors.map((error) => `The ${platform} bundle ${error}`);
}

runCheck((outputDirectory) => {
  console.log('Exporting the iOS and Android bundles…');
  const exportArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
  if (!HAS_HERMES_COMPILER) exportArguments.push('--no-bytecode');
  runExpo(MOBILE_DIRECTORY, exportArguments);
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const errors = ['ios', 'android'].flatMap((platform) =>
    findBundleErrors(platform, path.join(outputDirectory, metadata.fileMetadata[platform].bundle)),
  );
  assert(errors.length === 0, errors.join('\n'));
});
