import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useAppStore';
import { useWriteAction } from '@/hooks/useWriteAction';
import { useUpdateMeMutation } from '@/services/api/generated';
import { isLanguage, languages, type Language } from '@/translation/languages';

const LANGUAGE_CODES = Object.keys(languages).filter(isLanguage);

export default function LanguageScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isOffline = useIsOffline();
  const [updateMe, update] = useUpdateMeMutation();
  const [selectLanguage] = useWriteAction((locale: Language) =>
    updateMe({ updateProfileRequest: { locale } }).unwrap(),
  );
  const requestedLanguage = update.isError
    ? null
    : update.originalArgs?.updateProfileRequest.locale;
  const selectedLanguage = requestedLanguage ?? user.locale;

  return (
    <Screen header={<ScreenHeader title={t('accounts.profile.language')} />}>
      <ScrollBody>
        <View role="radiogroup" className="gap-3">
          {LANGUAGE_CODES.map((code) => (
            <ChoiceCard
              key={code}
              leading={
                <View aria-hidden className="h-11 w-11 justify-center rounded-field bg-brandTint">
                  <AppText variant="label" color="brandText" className="text-center">
                    {code.toUpperCase()}
                  </AppText>
                </View>
              }
              title={languages[code].nativeName}
              isSelected={code === selectedLanguage}
              isDisabled={isOffline}
              onPress={() => selectLanguage(code)}
            />
          ))}
        </View>
        <AppText variant="caption" color="textMuted" className="px-1">
          {t(isOffline ? 'common.offline.hint' : 'accounts.profile.languageHint')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
