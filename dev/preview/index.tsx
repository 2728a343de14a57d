import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/bootstrap/App';

import { browserServices } from './browserServices';

function PreviewApp(): ReactElement {
  return <App services={browserServices} />;
}

registerRootComponent(PreviewApp);
