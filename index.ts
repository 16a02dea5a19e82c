import { nativeAdapters } from './nativeAdapters';
import { registerApp } from './registerApp';

registerApp(nativeAdapters);
