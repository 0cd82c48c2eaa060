// First, because expo-router's testing library installs its mocks when it is imported.
export * from './launch-app';
export * from './couple-actions';
export * from './guest-actions';
export * from './lists';
export * from './screen-actions';
export * from './server-data';
export * from './stored-data';
export * from './test-phone';
export * from './wait-until';
export * from './weddings';
export * from '../picked-file';
