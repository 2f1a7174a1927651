import {
  hasCurrentFormat,
  type PackManifest,
  type PartManifest,
} from './manifest';
import type {MapPack, PackPart} from './mapPack';

/** What a pack's generated index.js exports. */
export interface BundledPack {
  manifest: PackManifest;
  files: Record<string, () => unknown>;
}

/** `read` parses the JSON file at a path inside the city's folder. */
export function readPack(
  manifest: PackManifest,
  read: (path: string) => Promise<unknown>,
): MapPack {
  if (!hasCurrentFormat(manifest)) {
    throw new Error(
      'The map pack was built for another version of the app. Run `npm run map:build`.',
    );
  }
  const open = <Index>(part: PartManifest<Index>): PackPart<Index> => ({
    index: part.index,
    read: name => read(`${part.folder}/${name}.json`),
  });
  return {
    cityId: manifest.cityId,
    tiles: open(manifest.tiles),
    streets: open(manifest.streets),
  };
}

export function readBundledPack({manifest, files}: BundledPack): MapPack {
  return readPack(manifest, async path => {
    if (!files[path]) {
      throw new Error(`The map pack has no file ${path}.`);
    }
    return files[path]();
  });
}
