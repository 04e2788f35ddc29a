import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

/** Copies RGBA pixels into an opaque image. Only `.native` files import this: Skia stays out of the web bundle. */
export function skiaImage(pixels: Uint8Array | Uint8ClampedArray, width: number, height: number): SkImage | null {
  const data = Skia.Data.fromBytes(new Uint8Array(pixels.buffer, pixels.byteOffset, width * height * 4).slice());
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(info, data, width * 4);
  data.dispose();
  return image;
}
