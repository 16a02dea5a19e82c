import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatters } from '@/hooks/useFormatters';
import type { ClientResponse } from '@/services/api/generated';

const SECTIONS = ['overview', 'bookings', 'purchases', 'log'] as const;
const LONG_NAME_LENGTH = 24;

export type ClientSection = (typeof SECTIONS)[number];

type Props = {
  client: ClientResponse | undefined;
  section: ClientSection;
  onSelectSection: (section: ClientSection) => void;
  onEdit: () => void;
};

export function ClientHeader({ client, section, onSelectSection, onEdit }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!client) return <ScreenHeader title={t('clients.page.title')} />;

  return (
    <ScreenHeader
      title={t('clients.page.title')}
      action={
        !client.hasAccount && (
          <IconButton icon="edit-2" label={t('clients.form.editTitle')} onPress={onEdit} />
        )
      }
    >
      <View className="mb-1 flex-row items-center gap-3">
        <Avatar name={client.name} photoUrl={client.photoUrl} size={52} />
        <View className="flex-1">
          <AppText
            role="heading"
            variant={client.name.length > LONG_NAME_LENGTH ? 'label' : 'heading'}
          >
            {client.name}
          </AppText>
          <AppText variant="caption" weight="semibold" color="headerMuted">
            {t('clients.page.since', { date: formatDate(client.joinedAt, 'monthAndYear') })}
          </AppText>
        </View>
      </View>
      <SegmentedControl
        options={SECTIONS.map((value) => ({ value, label: t(`clients.page.sections.${value}`) }))}
        value={section}
        onChange={onSelectSection}
      />
    </ScreenHeader>
  );
}
