import { runCleanUps } from './cleanUp';

afterEach(runCleanUps);
