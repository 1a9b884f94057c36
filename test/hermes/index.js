import './prelude';
import {runScenario} from './scenario';

runScenario().then(
  results => console.log(JSON.stringify(results)),
  error => console.log(JSON.stringify({failure: error.stack})),
);
