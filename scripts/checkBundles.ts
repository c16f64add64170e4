/** Prints the size of each exported native bundle, and fails if one contains tooling code. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const TOOLING_SOURCE_PATTERN = /^\/?(dev|e2e|scripts|test)\//;

function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const sourceMapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (sourceMapName === undefined) {
    throw new Error(`No source map in ${directory}. Run "npm run export:native" first.`);
  }
  const sourceMapPath = path.join(directory, sourceMapName);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  if (!sources.some((source) => /^\/?App\.tsx$/.test(source))) {
    throw new Error(`The sources in ${sourceMapPath} are not relative to the project root.`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}.`);
  }
  const sizeMb = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB, ${sources.length} modules, no tooling code`);
}

checkBundle('ios');
checkBundle('android');
