import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { useColors } from '@/hooks/use-colors';
import { useDeviceServices } from '@/lib/device/services';
import { useOnboardingStore } from '@/lib/stores/onboarding';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'index', labelKey: 'home', icon: 'home' },
  { name: 'money', labelKey: 'money', icon: 'account-balance-wallet' },
  { name: 'invoices', labelKey: 'invoices', icon: 'receipt-long' },
  { name: 'payments', labelKey: 'payments', icon: 'credit-card' },
  { name: 'business', labelKey: 'business', icon: 'business-center' },
] as const;

export default function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const { bottom } = useSafeAreaInsets();
  const colors = useColors();

  useEffect(() => {
    const { nextHref } = useOnboardingStore.getState();
    useOnboardingStore.setState({ nextHref: null });
    if (nextHref) router.push(nextHref);
  }, []);

  return (
    <Tabs
      screenListeners={{ tabPress: () => haptics.signalTap() }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: 'Inter-SemiBold',
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 14,
          marginHorizontal: -5,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(({ name, labelKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`common.tabs.${labelKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={25} color={focused ? 'primary' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
