import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const VARIANTS = {
  development: { name: 'Rondo Dev', applicationId: 'app.rondo.mobile.dev' },
  preview: { name: 'Rondo Preview', applicationId: 'app.rondo.mobile.preview' },
  production: { name: 'Rondo', applicationId: 'app.rondo.mobile' },
};

export default function createConfig(): ExpoConfig {
  const variant = VARIANTS.development;
  return {
    name: variant.name,
    slug: 'rondo',
    version,
    scheme: 'rondo',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    extra: { apiUrl: process.env.API_URL },
  };
}
