import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// React Native defines it at startup, and joi's browser build needs it.
globalThis.self = globalThis;

// Code that needs any other part of Intl must fail here as it would on a phone.
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
}

configure({ asyncUtilTimeout: 20_000 });
