import { View } from 'react-native';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useSetReveal } from '../../hooks/useConversations';
import { useMe } from '../../hooks/useMe';
import { REVEAL_FIELDS } from './revealFields';

function getFieldStatus(field, me, isRevealed) {
  if (!field.isSet(me)) return 'Not on your profile yet';
  if (field.isPublic(me)) return 'Already shown to everyone';
  return isRevealed ? 'Shared in this chat' : 'Not shared';
}

export function RevealSection({ conversation }) {
  const me = useMe();
  const { id, reveal } = conversation;
  // Each request replaces all four flags, so the switches share one action and cannot overwrite each other.
  const [setReveal] = useAction(useSetReveal(id));

  return (
    <Section title="Share with this person only" note="You can take it back, but they may remember it.">
      <View>
        {REVEAL_FIELDS.map((field) => (
          <SwitchRow
            key={field.flag}
            sends
            icon={field.icon}
            title={`Your ${field.noun}`}
            subtitle={getFieldStatus(field, me, reveal[field.flag])}
            value={reveal[field.flag]}
            disabled={!field.isSet(me) && !reveal[field.flag]}
            onChange={(isRevealed) => setReveal({ ...reveal, [field.flag]: isRevealed })}
          />
        ))}
      </View>
    </Section>
  );
}
