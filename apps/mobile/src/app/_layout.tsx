export { CrashScreen as ErrorBoundary } from '../features/errors/CrashScreen';
export { RootLayout as default } from '../features/navigation/RootLayout';
