import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../services';
import { cameraService } from './camera';
import { hapticsService } from './haptics';
import { linkService } from './links';
import { locationService } from './location';
import { networkService } from './network';
import { systemService } from './system';

/** The toast service is separate: its module throws on import where its native part is absent. */
export const deviceServices: Omit<Services, 'catalogApi' | 'toast'> = {
  storage: AsyncStorage,
  camera: cameraService,
  location: locationService,
  haptics: hapticsService,
  links: linkService,
  network: networkService,
  system: systemService,
};
