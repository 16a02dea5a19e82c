import { Redirect } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Svg from 'react-native-svg';
import { QrCode } from '@/components/accounts/QrCode';
import { RegenerateCodeRow } from '@/components/accounts/RegenerateCodeRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useInvitationSharing } from '@/hooks/accounts/useInvitationSharing';
import { useStudio } from '@/hooks/useAccount';
import { useWriteAction } from '@/hooks/useWriteAction';

export default function ShareStudioScreen() {
  const { t } = useTranslation();
  const { id, name, joinCode, joinUrl } = useStudio();
  const qrCode = useRef<Svg>(null);
  const sharing = useInvitationSharing();
  const [copyText] = useWriteAction(sharing.copyText);
  const [shareMessage] = useWriteAction(sharing.shareMessage);
  const [shareQrCode] = useWriteAction(() => qrCode.current && sharing.shareQrCode(qrCode.current));
  if (!joinCode || !joinUrl) return <Redirect href="/" />;

  return (
    <Screen
      header={<ScreenHeader title={t('accounts.share.title')} />}
      footer={<Button icon="share" label={t('accounts.share.submit')} onPress={shareMessage} />}
    >
      <ScrollBody>
        <Card
          className="items-center gap-2"
          footer={
            <>
              <AppText
                variant="title"
                aria-label={[...joinCode].join(' ')}
                className="tracking-[2px]"
              >
                {joinCode}
              </AppText>
              <Button
                variant="secondary"
                size="small"
                className="shrink"
                label={t('accounts.share.copy')}
                accessibilityLabel={t('accounts.share.copyCode')}
                onPress={() => copyText(joinCode)}
              />
            </>
          }
        >
          <AppText variant="heading" className="text-center">
            {name}
          </AppText>
          <View
            accessible
            role="img"
            aria-label={t('accounts.share.qrLabel')}
            className="overflow-hidden rounded-field"
          >
            <QrCode ref={qrCode} text={joinUrl} size={204} />
          </View>
          <AppText variant="caption" color="textMuted" className="text-center">
            {t('accounts.share.intro')}
          </AppText>
        </Card>
        <RowGroup>
          <ListRow
            icon="link"
            title={t('accounts.share.copyLink')}
            subtitle={joinUrl}
            onPress={() => copyText(joinUrl)}
          />
          <ListRow
            icon="grid"
            title={t('accounts.share.shareQr')}
            subtitle={t('accounts.share.shareQrHint')}
            onPress={shareQrCode}
          />
          <RegenerateCodeRow studioId={id} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
