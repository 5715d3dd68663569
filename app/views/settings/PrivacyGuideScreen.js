import { StyleSheet } from 'react-native';
import { RowsCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';

const SECTIONS = {
  'What stays private': [
    {
      icon: 'eye-off',
      title: 'You start hidden',
      subtitle: 'Others see a random handle and only what you switch on. They never see your email or phone number.',
    },
    {
      icon: 'location',
      title: 'Your exact position',
      subtitle: 'Your phone rounds it to about 100 m, and sends it only while Pinfolk is open. We keep no history.',
    },
    {
      icon: 'layers',
      title: 'Map, dating and business stay apart',
      subtitle: 'Your pin, your dating card and your promotion do not lead to each other.',
    },
    {
      icon: 'flag',
      title: 'Blocks and reports',
      subtitle: 'Nobody is told that you blocked or reported them.',
    },
  ],
  'What we cannot hide': [
    {
      icon: 'map',
      mood: 'warning',
      title: 'Roughly where you are, while visible',
      subtitle:
        'Anyone who says that they are near you can see your pin, even if they are not. ' +
        'Use quiet places, a rough position or a timer.',
    },
    {
      icon: 'key',
      mood: 'warning',
      title: 'Your messages, from us',
      subtitle:
        'Messages are encrypted on the way and on our server, but we hold the key. ' +
        'The people who run Pinfolk can read them, and moderators see a chat that is reported.',
    },
    {
      icon: 'images',
      mood: 'warning',
      title: 'The same photo in two places',
      subtitle: 'Someone who sees one photo on your pin and on your dating card will know that both are you.',
    },
    {
      icon: 'ban',
      mood: 'warning',
      title: 'Who vanishes after a block',
      subtitle:
        'A block hides both your pin and your dating card from that person. ' +
        'If they watch both go, they may guess that both are you.',
    },
    {
      icon: 'card',
      mood: 'warning',
      title: 'Who paid for a ticket',
      subtitle: 'PayPal tells the seller who paid. Pinfolk stores none of your PayPal details.',
    },
  ],
};

export function PrivacyGuideScreen() {
  return (
    <Screen title="Your privacy">
      <Body>
        {Object.entries(SECTIONS).map(([title, rows]) => (
          <Section key={title} title={title}>
            <RowsCard>
              {rows.map((row) => (
                <Row key={row.title} {...row} style={styles.row} />
              ))}
            </RowsCard>
          </Section>
        ))}
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
