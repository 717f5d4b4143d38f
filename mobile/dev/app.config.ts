import type { ExpoConfig } from 'expo/config';
import appJson from '../app.json';

const { name, slug, scheme } = appJson.expo;

// Native settings come from the development build, which is made from the parent directory.
export default {
  name,
  slug,
  scheme,
  platforms: ['ios', 'android', 'web'],
} satisfies ExpoConfig;
