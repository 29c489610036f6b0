export { dropStaleTestDatabases as setup } from './test-databases';
