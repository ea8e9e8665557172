import { Image } from 'react-native';

export function BrandMark({ size = 72 }: { size?: number }) {
  const style = { width: size, height: size, borderRadius: size * 0.24 };
  return <Image aria-hidden source={require('../../../assets/icon.png')} style={style} />;
}
