// Fast Refresh requires this import to be the first.
import '@expo/metro-runtime';

import { AppRoot } from '@/app-root';
import { ColorSchemeProvider } from '@/ui/theme/theme-context';
import { registerRootComponent } from 'expo';
import { type ReactElement } from 'react';

import { createDevServices } from './create-dev-services';
import { DialogHost } from './dialog-host';

const services = createDevServices(new URL(window.location.href));

function DevApp(): ReactElement {
  return (
    <>
      <AppRoot services={services} />
      <ColorSchemeProvider>
        <DialogHost />
      </ColorSchemeProvider>
    </>
  );
}

registerRootComponent(DevApp);
