// One line for each file of text. Its export's name is the first part of its keys.
export {problemTexts as problems} from '@field/core/problems/texts';
export {common} from './en/common';
export {words} from './en/words';
export {about} from './en/about';
export {files} from './en/files';
export {map} from './en/map';
export {records} from './en/records';
export {link} from './en/link';
export {signIn} from './en/signIn';
export {home} from './en/home';
export {profile} from './en/profile';
export {history} from './en/history';
export {reviews, sync} from './en/sync';
export {family} from './en/family';
export {documents} from './en/documents';
export {visits} from './en/visits';
export {path} from './en/path';
export {clientForms} from './en/clientForms';
