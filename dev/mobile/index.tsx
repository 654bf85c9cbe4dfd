import '@expo/metro-runtime';
import { App } from '@coach/mobile/src/App.tsx';
import { ThemeProvider } from '@coach/mobile/src/ui/ThemeProvider.tsx';
import { useAppFonts } from '@coach/mobile/src/ui/useAppFonts.ts';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import './src/browser.css';
import { createDevServices } from './src/createDevServices.ts';
import { DevFrame } from './src/DevFrame.tsx';
import { DevPanel } from './src/panel/DevPanel.tsx';
import { serverUrls } from './src/serverUrls.ts';
import { SingleTabGuard } from './src/SingleTabGuard.tsx';

const services = createDevServices(serverUrls);

function DevApp(): ReactElement {
  useAppFonts();
  return (
    <ThemeProvider>
      <DevFrame panel={<DevPanel services={services} controlUrl={serverUrls.controlUrl} />}>
        <SingleTabGuard>
          <App services={services} />
        </SingleTabGuard>
      </DevFrame>
    </ThemeProvider>
  );
}

registerRootComponent(DevApp);
