import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { categoryColors } from '@/constants/theme';

// In the order of categoryColors.
const COLOR_NAMES = ['green', 'red', 'purple', 'blue', 'pink', 'amber', 'teal', 'grey'] as const;

export function ColorChoices({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('planning.categories.color')}>
      <View role="radiogroup" className="flex-row flex-wrap justify-between gap-y-2">
        {categoryColors.map((color, index) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={t(`planning.colors.${COLOR_NAMES[index] ?? 'grey'}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className="h-11 w-[23.5%] items-center justify-center rounded-field active:opacity-70"
            style={{ backgroundColor: color }}
          >
            {color === value && <Icon name="check" size={22} color="white" />}
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
