import { EVENT_LIMITS } from '@pinfolk/common/schemas/events';
import { Card } from '../../components/Card';
import { PictureField } from '../../components/form/PictureField';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { useMe } from '../../hooks/useMe';

export function AboutSection({ form }) {
  const { control } = form;
  const { handle } = useMe();

  return (
    <Section title="About" note={`The event shows that it is hosted by ${handle}, your handle on the map.`}>
      <Card>
        <TextField control={control} name="title" label="Title" placeholder="What is it called?" />
        <TextField
          multiline
          control={control}
          name="description"
          label="Description"
          placeholder="What should guests expect?"
          limit={EVENT_LIMITS.description}
        />
        <PictureField form={form} name="coverId" urlName="coverUrl" label="Cover" />
      </Card>
    </Section>
  );
}
