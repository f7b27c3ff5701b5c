import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevApp } from './standIns/DevApp';

registerRootComponent(DevApp);
