import { startProductionClient } from '@tidystamp/client/startProductionClient';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { defineBackgroundUploadTask } from './src/device/backgroundUploadTask';
import { phoneAdapters } from './src/device/phoneAdapters';

const dependencies = { ...startProductionClient(), deviceAdapters: phoneAdapters };

defineBackgroundUploadTask(dependencies);
registerRootComponent(() => createElement(App, dependencies));
