import { execFileSync } from 'node:child_process';

import { type Platform } from './native-bundle';

function runAutolinking(command: string, platform: Platform, projectDirectory: string): string {
  const commandArguments = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    platform,
    '--json',
  ];
  return execFileSync(process.execPath, commandArguments, { cwd: projectDirectory, encoding: 'utf8' });
}

/** Returns the names of the npm packages whose native code is compiled into the app. */
export function listAutolinkedPackages(platform: Platform, projectDirectory: string): string[] {
  const { dependencies } = JSON.parse(runAutolinking('react-native-config', platform, projectDirectory));
  const expoModules: { packageName: string }[] = JSON.parse(
    runAutolinking('resolve', platform, projectDirectory),
  ).modules;
  return [...Object.keys(dependencies), ...expoModules.map(({ packageName }) => packageName)];
}
