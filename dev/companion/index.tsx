import '@expo/metro-runtime';
import { App } from '@tidystamp/companion';
import { registerRootComponent } from 'expo';

registerRootComponent(App);
