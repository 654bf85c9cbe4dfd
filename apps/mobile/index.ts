// nanoid needs `crypto.getRandomValues`, so this polyfill loads first.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App.tsx';
import { parseApiUrl } from './src/api/apiUrl.ts';
import { createNativeServices } from './src/services/createNativeServices.ts';

void preventAutoHideAsync();

const services = createNativeServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { services, onReady: hide }));
