import type { ImageRef } from '@icc/domain';
import { Image, type ImageProps } from '@mantine/core';
import { useMediaLinks } from '../use-media-links';

interface MediaImageProps extends ImageProps {
  image: ImageRef;
  alt: string;
}

export function MediaImage({ image: { mediaId }, alt, ...props }: MediaImageProps) {
  const link = useMediaLinks([mediaId])[mediaId];
  return <Image src={link} alt={link ? alt : ''} {...props} />;
}
