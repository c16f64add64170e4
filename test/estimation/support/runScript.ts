import { spawnSync } from 'node:child_process';

/** Runs a TypeScript file in a child process, where numeric code is far faster than under Jest. */
export function runScript(scriptPath: string, scriptArguments: readonly string[] = []) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('tsx/cli'), scriptPath, ...scriptArguments],
    { encoding: 'utf8' },
  );
  return { exitCode: status, stdout, stderr };
}
