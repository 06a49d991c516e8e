import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { nativeServices } from './src/infrastructure';
import { App } from './src/App';

function Noonwatt() {
  return <App services={nativeServices} />;
}

AppRegistry.registerComponent(name, () => Noonwatt);
