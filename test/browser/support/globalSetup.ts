import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildPreview} from '../../../dev/server';
import {ensurePacks} from '../../support/ensurePacks';

export default async function globalSetup() {
  await ensurePacks();
  const folder = await mkdtemp(path.join(tmpdir(), 'dockluck-'));
  await buildPreview(folder);
  process.env.PREVIEW_BUILD = folder;
  return () => rm(folder, {recursive: true});
}
