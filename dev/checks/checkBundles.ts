/** Builds the release bundles, and fails if one contains development code. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {runScript, UsageError} from '../stack/runScript';

const OUTPUT_DIRECTORY = 'build/bundles';
const DEVELOPMENT_PATH =
  /^(dev|__tests__|node_modules\/(react-native-web|react-dom|sql\.js|leaflet))\//;

/** The options are those of a Gradle or Xcode release build with Hermes. */
function buildBundle(platform: string, bundlePath: string): void {
  execFileSync('node_modules/.bin/react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function checkBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  buildBundle(platform, bundlePath);
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const developmentPaths = sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_PATH.test(source));
  if (developmentPaths.length > 0) {
    throw new UsageError(
      `${bundlePath} contains ${developmentPaths.join(', ')}`,
    );
  }
  const {size} = statSync(bundlePath);
  console.log(`${platform}: ${sources.length} modules, ${size} bytes`);
}

runScript(async () => {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  ['android', 'ios'].forEach(checkBundle);
});
