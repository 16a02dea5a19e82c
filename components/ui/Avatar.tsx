import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '@/hooks/useAdapters';
import { AppText } from './AppText';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word = '') => [...word][0]?.toUpperCase() ?? '').join('');
}

type Props = { name: string; photoUrl?: string | null; size?: number };

/** The photo, over initials that remain when there is none or it cannot load. */
export function Avatar({ name, photoUrl, size = 44 }: Props) {
  const { apiUrl } = useAdapters();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-brandTint"
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    >
      <AppText variant={size > 60 ? 'title' : 'label'} color="brandText" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
      {photoUrl ? <Image source={apiUrl + photoUrl} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
