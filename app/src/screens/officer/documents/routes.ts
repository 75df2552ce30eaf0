import {FilesService} from '../../../components/files/FilesService';
import type {Feature} from '../../../navigation/feature';

export const documents: Feature = {services: [FilesService]};
