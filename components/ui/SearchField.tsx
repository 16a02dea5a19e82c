import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BareTextInput } from './TextField';

type Props = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[46px] flex-row items-center gap-2 rounded-full bg-background pl-4 pr-1">
      <Icon name="search" size={18} color="textMuted" />
      <BareTextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={60}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon="x"
          color="textMuted"
          label={t('common.actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
