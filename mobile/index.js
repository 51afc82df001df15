import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { createPhonePlatform } from './src/platform/phone-platform';

const platform = createPhonePlatform();

AppRegistry.registerComponent(appName, () => () => <App platform={platform} />);
