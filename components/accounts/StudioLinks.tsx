import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { useAccount } from '@/hooks/useAccount';
import { LinkRow } from './LinkRow';

/** The studio section of Profile. */
export function StudioLinks() {
  const { t } = useTranslation();
  const { user, studio } = useAccount();

  if (!studio) {
    return (
      <RowGroup>
        <LinkRow href="/join-studio" icon="plus" title={t('accounts.join.title')} />
      </RowGroup>
    );
  }
  if (user.role === 'client') {
    return (
      <RowGroup>
        <LinkRow
          href="/studios"
          icon="home"
          title={t('accounts.studios.title')}
          subtitle={studio.name}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <LinkRow
        href="/studio-settings"
        icon="home"
        title={t('accounts.settings.title')}
        subtitle={studio.name}
      />
      <LinkRow
        href="/share-studio"
        icon="user-plus"
        title={t('accounts.share.title')}
        subtitle={t('accounts.share.codeSubtitle', { code: studio.joinCode })}
      />
      <LinkRow href="/categories" icon="tag" title={t('accounts.profile.categories')} />
      <LinkRow href="/close-studio" icon="sun" title={t('accounts.profile.closures')} />
      <LinkRow href="/direct-debits" icon="repeat" title={t('accounts.profile.directDebits')} />
      <LinkRow href="/exports" icon="file-text" title={t('accounts.profile.exports')} />
    </RowGroup>
  );
}
