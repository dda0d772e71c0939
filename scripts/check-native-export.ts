/** Checks the Hermes bundles that `expo export --source-maps` wrote to dist/. */
import fs from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_SIZE_MB = 10;
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|e2e|scripts)\//;

function findBundlePath(platform: string): string {
  const directory = path.join('dist/_expo/static/js', platform);
  const fileName = fs.readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} holds no Hermes bundle`);
  return path.join(directory, fileName);
}

function checkBundle(platform: string): void {
  const bundlePath = findBundlePath(platform);
  const sizeMb = fs.statSync(bundlePath).size / 1e6;
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB from ${sources.length} modules`);

  if (sizeMb >= MAX_BUNDLE_SIZE_MB) {
    throw new Error(`The ${platform} bundle must be under ${MAX_BUNDLE_SIZE_MB} MB`);
  }
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(
      `The ${platform} source map must list /src/App.tsx; has its path format changed?`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
}

PLATFORMS.forEach(checkBundle);
