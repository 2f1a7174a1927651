import path from 'node:path';
import {ensureNewYorkPack, packFolder} from './pack';

ensureNewYorkPack().then(
  ({cityId}) => {
    const folder = path.relative('.', packFolder(cityId));
    console.error(`The map pack in ${folder} is up to date.`);
  },
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
