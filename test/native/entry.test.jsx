import * as Sentry from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { readSettings } from '#services/settings';
import '../../index.js';
import { createApp } from '../../src/createApp.jsx';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: {
      FIREBASE_API_KEY: 'key',
      FIREBASE_PROJECT_ID: 'demo-native',
      FIREBASE_APP_ID: 'app',
      COMPANY_NAME: 'Acme Cleaning',
      COMPANY_TIME_ZONE: 'America/Chicago',
    },
  },
}));

test('the production entry renders Sign-in', async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  expect(
    await screen.findByRole('button', { name: 'Sign in' }, { timeout: 60_000 }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Acme Cleaning')).toBeOnTheScreen();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('a build with missing or unsafe settings says which', () => {
  const Root = createApp(() =>
    readSettings({
      FIREBASE_API_KEY: 'key',
      COMPANY_NAME: 'Acme',
      COMPANY_TIME_ZONE: 'Chicago',
      SENTRY_DSN: 'http://key@127.0.0.1/1',
    }),
  );
  render(<Root />);
  expect(
    screen.getByText(/FIREBASE_PROJECT_ID, FIREBASE_APP_ID, COMPANY_TIME_ZONE, SENTRY_DSN\.$/),
  ).toBeOnTheScreen();
});
