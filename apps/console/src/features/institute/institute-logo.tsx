import { mediaIdsIn } from '@icc/domain';
import { Image } from '@mantine/core';
import { useInstitute } from '../../platform';
import { initialOf, Khatam } from '../../ui';
import { useMediaLinks } from '../../ui/media/use-media-links';

/** For a cover. A logo sits on white, as it is often in the cover's own colour. */
export function InstituteLogo() {
  const { name, logo } = useInstitute();
  const links = useMediaLinks(mediaIdsIn(logo));
  const src = logo && links[logo.mediaId];

  if (!src)
    return (
      <Khatam size={56} variant="onCover">
        {initialOf(name)}
      </Khatam>
    );
  return (
    <Image src={src} alt="" h={56} w="auto" maw="100%" p={6} fit="contain" radius="md" bg="white" />
  );
}
