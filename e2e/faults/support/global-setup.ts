// The fault tests start the production bundle, so it is built once before they run.
export { buildServer as setup } from '../../../apps/server/test/support/server-process';
