import { Image } from 'expo-image';

export function BrandMark({ size = 72 }: { size?: number }) {
  return (
    <Image
      source={require('../../../assets/icon.png')}
      alt=""
      style={{ width: size, height: size, borderRadius: size * 0.24 }}
    />
  );
}
