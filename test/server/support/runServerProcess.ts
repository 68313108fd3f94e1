// The entry of a server process that a test can kill. It sends its origin to the parent.
import { buildServer } from '../../../server/src/buildServer';
import { createTestDependencies } from './createTestDependencies';

buildServer(createTestDependencies(JSON.parse(process.argv[2])))
  .then((app) => app.listen({ host: '127.0.0.1', port: 0 }))
  .then((origin) => process.send(origin));
