import '@expo/metro-runtime';
import { App } from '@coach/mobile/src/App.tsx';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import './src/browser.css';
import { createDevServices } from './src/createDevServices.ts';
import { DevFrame } from './src/DevFrame.tsx';
import { DevPanel } from './src/panel/DevPanel.tsx';
import { serverUrls } from './src/serverUrls.ts';

const services = createDevServices(serverUrls);

function DevApp(): ReactElement {
  return (
    <DevFrame panel={<DevPanel services={services} controlUrl={serverUrls.controlUrl} />}>
      <App services={services} />
    </DevFrame>
  );
}

registerRootComponent(DevApp);
