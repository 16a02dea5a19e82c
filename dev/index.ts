import { Platform } from 'react-native';
import { nativeAdapters } from '../nativeAdapters';
import { registerApp } from '../registerApp';
import { browserAdapters } from './browser/browserAdapters';
import { DevPanel } from './DevPanel';
import { devApiUrl, getDevNow } from './devServer';
import { createFakeBillingGateway } from './fakeBilling';
import { TestCards } from './TestCards';
import { TestLogins } from './TestLogins';

registerApp({
  ...nativeAdapters,
  ...(Platform.OS === 'web' && browserAdapters),
  apiUrl: devApiUrl,
  getNow: getDevNow,
  createBillingGateway: createFakeBillingGateway,
  Overlay: DevPanel,
  SignInExtras: TestLogins,
  CardFormExtras: TestCards,
});
