import '@expo/metro-runtime';
import '../global.css';
import { registerRootComponent } from 'expo';
import { Root } from '@/components/root';
import { configureApi } from '@/lib/api/client';
import { loadDevEnvironment } from './environment';
import { fakeReader } from './fake-reader';

const { apiUrl, services } = loadDevEnvironment();
const servicesWithReader = { ...services, reader: fakeReader };

configureApi(apiUrl);
registerRootComponent(() => <Root services={servicesWithReader} />);
