import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/translation/errorMessages';
import { ImportHeader } from './ImportHeader';

const ILLUSTRATED_FIELDS = ['name', 'email', 'credits', 'expiry'] as const;
const ILLUSTRATED_CELL_WIDTHS = [
  ['80%', '90%', '25%', '70%'],
  ['60%', '75%', '35%', '70%'],
  ['90%', '85%', '25%', '70%'],
] as const;

function SpreadsheetIllustration() {
  const { t } = useTranslation();
  return (
    <View aria-hidden>
      <RowGroup>
        <View className="flex-row gap-2 bg-brandTint px-4 py-3">
          {ILLUSTRATED_FIELDS.map((field) => (
            <AppText
              key={field}
              variant="caption"
              weight="semibold"
              color="brandText"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              className="flex-1"
            >
              {t(`clients.import.fields.${field}`)}
            </AppText>
          ))}
        </View>
        {ILLUSTRATED_CELL_WIDTHS.map((widths, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-2 px-4 py-3">
            {widths.map((width, columnIndex) => (
              <View key={columnIndex} className="flex-1">
                <View className="h-2 rounded-full bg-brandSoft" style={{ width }} />
              </View>
            ))}
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

export function FileStep({ onChooseFile }: { onChooseFile: () => Promise<void> }) {
  const { t } = useTranslation();
  // A refusal says how to fix the file, so it stays on screen longer than a toast would.
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function chooseFile() {
    setErrorMessage(null);
    await onChooseFile().catch((error) => setErrorMessage(getErrorMessage(error)));
  }

  return (
    <Screen
      header={<ImportHeader step={1} title={t('clients.import.file.title')} />}
      footer={
        <WriteButton
          icon="upload"
          label={t('clients.import.file.action')}
          hint={t('clients.import.file.limits')}
          onPress={chooseFile}
        />
      }
    >
      <FormBody>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <SpreadsheetIllustration />
        <RowGroup>
          <ListRow
            icon="columns"
            title={t('clients.import.file.columnsTitle')}
            subtitle={t('clients.import.file.columnsMessage')}
          />
          <ListRow
            icon="eye"
            title={t('clients.import.file.previewTitle')}
            subtitle={t('clients.import.file.previewMessage')}
          />
          <ListRow
            icon="shield"
            title={t('clients.import.file.repeatTitle')}
            subtitle={t('clients.import.file.repeatMessage')}
          />
        </RowGroup>
      </FormBody>
    </Screen>
  );
}
