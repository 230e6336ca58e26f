import './config/validation';
import { registerRootComponent } from 'expo';
import { App } from './App';
import './services/backgroundTask';
import { startCrashReports } from './services/crashes';

startCrashReports();
registerRootComponent(App);
