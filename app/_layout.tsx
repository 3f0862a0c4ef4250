import '@/lib/i18n';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { DefaultTheme, SplashScreen, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootNavigator } from '@/components/navigation/root-navigator';
import { EmptyState } from '@/components/ui/empty-state';
import { useColors } from '@/hooks/use-colors';
import { createPersistOptions, queryClient } from '@/lib/api/query-client';

void SplashScreen.preventAutoHideAsync();

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background px-5">
      <EmptyState
        icon="error-outline"
        tone="error"
        title={t('common.errors.crashTitle')}
        body={t('common.errors.crashBody')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

export default function RootLayout(): ReactElement {
  const { background, border, foreground, primary, error } = useColors();
  const [persistOptions] = useState(createPersistOptions);
  const theme = {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: {
      background,
      border,
      primary,
      card: background,
      text: foreground,
      notification: error,
    },
  };
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <KeyboardProvider>
        <ThemeProvider value={theme}>
          <StatusBar style="auto" />
          <RootNavigator />
        </ThemeProvider>
      </KeyboardProvider>
    </PersistQueryClientProvider>
  );
}
