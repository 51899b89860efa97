import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './ui/theme/global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { startI18n } from './i18n';
import { createServices, ServicesContext, type Settings } from './platform';
import { createRouter } from './routes/router';
import { ThemeProvider } from './ui/theme/theme-provider';

export async function startConsole(settings: Settings) {
  const services = createServices(settings);
  const router = createRouter();
  await startI18n();

  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <StrictMode>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <ThemeProvider>
            <RouterProvider router={router} />
          </ThemeProvider>
        </QueryClientProvider>
      </ServicesContext>
    </StrictMode>,
  );
}
