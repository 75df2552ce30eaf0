import type {Feature} from '../../../navigation/feature';
import {WarmUpService} from './WarmUpService';

export const warmUp: Feature = {services: [WarmUpService]};
