import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {reactNative} from './commands';

interface LinkedLibrary {
  platforms: {
    ios: {podspecPath: string} | null;
    android: {sourceDir: string; libraryName: string} | null;
  };
}

function hasNativeCode(name: string): boolean {
  return readdirSync(`node_modules/${name}`).some(
    file => file === 'android' || file.endsWith('.podspec'),
  );
}

function permissionsOf(androidModule: string): string[] {
  const manifest = path.join(androidModule, 'src/main/AndroidManifest.xml');
  const text = existsSync(manifest) ? readFileSync(manifest, 'utf8') : '';
  return text.match(/[\w.]+\.permission\.\w+/g) ?? [];
}

/** Checks autolinking, codegen and merged permissions, and counts libraries. */
export async function checkNativeLibraries(scratch: string): Promise<number> {
  const config = JSON.parse(await reactNative('config'));
  assert(
    config.project.ios.automaticPodsInstallation,
    '`npm run ios` would install no pods',
  );
  const linked: Record<string, LinkedLibrary> = config.dependencies;
  const names = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  assert.deepEqual(Object.keys(linked).sort(), names.sort());

  await reactNative('codegen', '--platform=all', `--outputPath=${scratch}`);
  const decided = permissionsOf('android/app');
  for (const name of names) {
    const {ios, android} = linked[name].platforms;
    assert(ios && android, `${name} is not autolinked on both platforms`);
    for (const header of [
      `build/generated/ios/ReactCodegen/${android.libraryName}JSI.h`,
      `android/app/build/generated/source/codegen/jni/${android.libraryName}.h`,
    ]) {
      assert(
        existsSync(path.join(scratch, header)),
        `Codegen wrote no ${header} for ${name}`,
      );
    }
    for (const permission of permissionsOf(android.sourceDir)) {
      assert(
        decided.includes(permission),
        `${name} adds ${permission}: list or remove it in AndroidManifest.xml`,
      );
    }
  }
  return names.length;
}
