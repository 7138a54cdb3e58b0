import { startProductionClient } from '@tidystamp/client/startProductionClient';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { phoneAdapters } from './src/device/phoneAdapters';

const appProps = { ...startProductionClient(), deviceAdapters: phoneAdapters };

registerRootComponent(() => createElement(App, appProps));
