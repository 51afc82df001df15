import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import App from '../../mobile/App';
import { name as appName } from '../../mobile/app.json';
import { createPhonePlatform } from '../../mobile/src/platform/phone-platform';
import { fakeBilling } from '../preview/fake-billing';

const platform = { ...createPhonePlatform(), billing: fakeBilling };

AppRegistry.registerComponent(appName, () => () => <App platform={platform} />);
