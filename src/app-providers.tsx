import { Provider as AtomProvider } from 'jotai';
import { type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { i18n } from '@/i18n/i18n';
import { type Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { ColorSchemeProvider } from '@/ui/theme/theme-context';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <AtomProvider>
        <I18nextProvider i18n={i18n}>
          <ColorSchemeProvider>
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
          </ColorSchemeProvider>
        </I18nextProvider>
      </AtomProvider>
    </ServicesContext>
  );
}
