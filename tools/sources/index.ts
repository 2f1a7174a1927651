export {openLocalArchive, openRemoteArchive} from './archive';
export {readDownload} from './download';
