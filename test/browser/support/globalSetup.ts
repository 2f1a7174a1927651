import type {FullConfig} from '@playwright/test';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {buildPreview} from '../../../dev/server';
import {ensurePacks} from '../../support/ensurePacks';

export default async function globalSetup({projects}: FullConfig) {
  const folder = path.join(projects[0].outputDir, 'build');
  await ensurePacks();
  await buildPreview(folder);
  process.env.PREVIEW_BUILD = folder;
  return () => rm(folder, {recursive: true});
}
