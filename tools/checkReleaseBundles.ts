import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

const TOOLING_SOURCE = /^\/(dev|test|e2e|tools|bench)\/|\.test\.tsx?$/;

/** Prints the size of each bundle in an `expo export --source-maps` and rejects tooling in it. */
function checkReleaseBundles(exportDirectory: string): void {
  const mapPaths = readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .map((path) => join(exportDirectory, path));
  if (mapPaths.length === 0) throw new Error(`No source map is in ${exportDirectory}`);

  for (const mapPath of mapPaths) {
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
    const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
    if (toolingSources.length > 0)
      throw new Error(`${mapPath} contains ${toolingSources.join(', ')}`);
    const megabytes = statSync(mapPath.slice(0, -'.map'.length)).size / 1e6;
    console.log(
      `${basename(join(mapPath, '..'))}: ${megabytes.toFixed(1)} MB, ${sources.length} modules`,
    );
  }
}

checkReleaseBundles(process.argv[2] ?? 'dist');
