import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {fonts} from '../../src/constant/typography';

const read = (file: string) => readFileSync(file, 'utf8');

/** Both platforms fall back on the system font without a word. */
export function checkFonts(): void {
  const [, assets = 'src/main/assets'] =
    /assets\.srcDir\("(.+)"\)/.exec(read('android/app/build.gradle')) ?? [];
  for (const family of Object.values(fonts)) {
    const file = `${family}.ttf`;
    assert(
      existsSync(path.join('android/app', assets, 'fonts', file)),
      `Android does not ship ${file}`,
    );
    assert(
      read('ios/Dockluck/Info.plist').includes(file) &&
        read('ios/Dockluck.xcodeproj/project.pbxproj').includes(
          `${file} in Resources`,
        ),
      `iOS does not ship ${file}`,
    );
  }
}
