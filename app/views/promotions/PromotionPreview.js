import { httpsAddress } from '@pinfolk/common/webAddress';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { PromotionCard } from '../../components/PromotionCard';
import { Section } from '../../components/Section';

/** Renders the form's current values as other members will see them. */
export function PromotionPreview({ control }) {
  const { name, category, text, imageUrl, link } = useWatch({ control });
  const promotion = {
    name: name.trim() || 'Your business',
    category: category ?? 'other',
    text: text.trim() || 'What you offer appears here.',
    imageUrl,
    link: httpsAddress(link.trim()),
  };

  return (
    <Section title="What people nearby see">
      <Card role="group" aria-label="Preview">
        <PromotionCard promotion={promotion} />
      </Card>
    </Section>
  );
}
