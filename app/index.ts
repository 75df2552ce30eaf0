import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {registerTrackingService} from './src/device/trackingNotice';

registerTrackingService();
AppRegistry.registerComponent(name, () => App);
