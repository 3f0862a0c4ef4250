import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden className="bg-hero" style={{ borderRadius: size * 0.24 }}>
      <Image source={require('@/assets/images/mark.png')} style={{ width: size, height: size }} />
    </View>
  );
}
