import { PROMOTION_LIMITS } from '@pinfolk/common/schemas/promotions';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { PictureField } from '../../components/form/PictureField';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { PROMOTION_CATEGORIES } from '../../constants/promotionCategories';

const CATEGORY_OPTIONS = Object.entries(PROMOTION_CATEGORIES).map(([value, option]) => ({ value, ...option }));

export function BusinessSection({ form }) {
  const { control } = form;

  return (
    <Section title="The business">
      <Card>
        <TextField
          control={control}
          name="name"
          label="Business name"
          limit={PROMOTION_LIMITS.name}
          autoCapitalize="words"
        />
        <ChoiceField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
        <TextField
          multiline
          control={control}
          name="text"
          label="Description"
          placeholder="What you offer, and why to come by"
          limit={PROMOTION_LIMITS.text}
        />
        <PictureField
          form={form}
          name="imageId"
          urlName="imageUrl"
          label="Picture"
          hint="Optional. One that is also on your profile could give you away."
        />
        <TextField
          control={control}
          name="link"
          label="Link"
          hint="Optional"
          placeholder="example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </Section>
  );
}
