import { mapFace } from '@pinfolk/common/mapFace';
import { socialLinkUrl } from '@pinfolk/common/socialLinks';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { PersonCard } from '../../components/PersonCard';
import { Section } from '../../components/Section';

/** The member's card as others would get it, kept up to date as they type. */
export function PreviewSection({ form }) {
  const typed = useWatch({ control: form.control });
  const face = mapFace({
    ...typed,
    displayName: typed.displayName?.trim(),
    bio: typed.bio?.trim(),
    links: typed.links
      .map((link) => ({ ...link, url: socialLinkUrl(link.platform, link.url.trim()) }))
      .filter((link) => link.url),
  });

  return (
    <Section title="What people nearby see">
      <Card role="group" aria-label="Preview">
        <PersonCard person={face} />
      </Card>
    </Section>
  );
}
