import { registerRootComponent } from 'expo';
import { flushSync } from 'react-dom';

import { rememberLocale } from '@Services/Storage/localeModels';

import { App } from './App';
import { startApp } from './startApp';

rememberLocale();
startApp();

// A browser keeps the compiled form of whatever ran while this script did. Drawing the board now,
// not in a later task, lets every later visit skip compiling it.
flushSync(() => registerRootComponent(App));
