import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createPhoneDependencies } from './src/modules/phone/createPhoneDependencies';

const dependencies = createPhoneDependencies();

function PhoneApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
