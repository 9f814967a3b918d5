import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';

import { exposeAutomation } from './automation';
import { ControlPanel } from './control-panel/ControlPanel';
import { createPreviewServices } from './createPreviewServices';
import { startFileServer } from './stand-ins/files/browserFileStore';
import { installNativeStacking } from './stand-ins/system/nativeStacking';
import { installTouchArbitration } from './stand-ins/system/touchArbitration';

const services = createPreviewServices();

function Preview(): ReactElement {
  return (
    <>
      <AppRoot services={services} />
      <ControlPanel services={services} />
    </>
  );
}

void startFileServer().then(() => {
  installNativeStacking();
  registerRootComponent(Preview);
  installTouchArbitration(document.getElementById('root')!);
  exposeAutomation(services);
});
