import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import type {Bounds} from '../../src/core/geo';
import type {PackManifest, PartManifest} from '../../src/core/pack';
import {isLiveClaim} from './folderLock';
import {BUNDLE_ENTRY_FILE, MANIFEST_FILE} from './packFolder';

// A part's folder is named after its contents and never changes once written.
// A build adds new folders beside the old, and then replaces the manifest.

export const DOWNLOADS_FOLDER = 'downloads';

export type WriteFile = (name: string, json: unknown) => void;

/** Everything that decides what one half of a pack holds. */
interface PartOrder {
  part: string;
  formatVersion: number;
  source: string;
  bounds: Bounds;
}

function remove(target: string): void {
  rmSync(target, {recursive: true, force: true});
}

function jsonFilesIn(folder: string): string[] {
  return readdirSync(folder)
    .filter(name => name.endsWith('.json'))
    .sort();
}

function fingerprint(folder: string): string {
  const hash = createHash('sha1');
  for (const name of jsonFilesIn(folder)) {
    hash.update(name).update(readFileSync(path.join(folder, name)));
  }
  return hash.digest('hex').slice(0, 10);
}

function isIntact(folder: string): boolean {
  return existsSync(folder) && folder.endsWith(fingerprint(folder));
}

/** A receipt keeps a finished part for the next run, even if the other fails. */
function receiptName(part: string): string {
  return `${part}.receipt`;
}

/** The part that an earlier run built to the same order, if it is undamaged. */
export function findPart<Index>(
  pack: string,
  order: PartOrder,
): PartManifest<Index> | null {
  try {
    const receipt = JSON.parse(
      readFileSync(path.join(pack, receiptName(order.part)), 'utf8'),
    );
    const isSameOrder = JSON.stringify(receipt.order) === JSON.stringify(order);
    return isSameOrder && isIntact(path.join(pack, receipt.built.folder))
      ? receipt.built
      : null;
  } catch {
    return null;
  }
}

export async function writePart<Index>(
  pack: string,
  order: PartOrder,
  build: (write: WriteFile) => Promise<Index>,
): Promise<PartManifest<Index>> {
  const {part, formatVersion, source} = order;
  const draft = path.join(pack, `${part}.draft`);
  remove(draft);
  mkdirSync(draft);
  const index = await build((name, json) =>
    writeFileSync(path.join(draft, `${name}.json`), JSON.stringify(json)),
  );
  const folder = `${part}-${fingerprint(draft)}`;
  if (!isIntact(path.join(pack, folder))) {
    remove(path.join(pack, folder));
    renameSync(draft, path.join(pack, folder));
  }
  const built = {formatVersion, source, folder, index};
  replaceFile(
    path.join(pack, receiptName(part)),
    JSON.stringify({order, built}),
  );
  return built;
}

function bundleEntry(pack: string, manifest: PackManifest): string {
  const rows = [manifest.tiles, manifest.streets]
    .flatMap(({folder}) =>
      jsonFilesIn(path.join(pack, folder)).map(name => `${folder}/${name}`),
    )
    .map(file => `  '${file}': () => require('./${file}'),`);
  return [
    '// Written by `npm run map:build`.',
    `export const manifest = ${JSON.stringify(manifest)};`,
    'export const files = {',
    ...rows,
    '};\n',
  ].join('\n');
}

/** Leaves an unchanged file alone, so that watchers are not woken. */
function replaceFile(file: string, text: string): void {
  if (!existsSync(file) || readFileSync(file, 'utf8') !== text) {
    writeFileSync(`${file}.draft`, text);
    renameSync(`${file}.draft`, file);
  }
}

/** Switches to the manifest's parts, and clears away everything else. */
export function publish(pack: string, manifest: PackManifest): void {
  replaceFile(path.join(pack, BUNDLE_ENTRY_FILE), bundleEntry(pack, manifest));
  replaceFile(path.join(pack, MANIFEST_FILE), JSON.stringify(manifest));
  const kept = [
    BUNDLE_ENTRY_FILE,
    MANIFEST_FILE,
    DOWNLOADS_FOLDER,
    receiptName('tiles'),
    receiptName('streets'),
    manifest.tiles.folder,
    manifest.streets.folder,
  ];
  for (const name of readdirSync(pack)) {
    if (!kept.includes(name) && !isLiveClaim(name)) {
      remove(path.join(pack, name));
    }
  }
}
