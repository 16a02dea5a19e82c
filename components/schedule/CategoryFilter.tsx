import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/Chip';

type Props = {
  categories: { id: string; name: string; color: string }[];
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
};

export function CategoryFilter({ categories, selectedId, onSelect }: Props) {
  const { t } = useTranslation();
  if (categories.length < 2) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5 pb-2 pt-4"
    >
      <Chip
        label={t('booking.schedule.allCategories')}
        isSelected={selectedId === null}
        onPress={() => onSelect(null)}
      />
      {categories.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dotColor={color}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}
