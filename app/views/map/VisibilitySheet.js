import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useLocation } from '../../components/contexts/LocationContext';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useTimeLeft } from './useTimeLeft';
import { useVisibilityActions } from './useVisibilityActions';

function TimedSwitchRow({ isOn, endsAt, offText, onSwitchOn, onSwitchOff, ...row }) {
  const timeLeft = useTimeLeft(endsAt);
  const onText = timeLeft ? `${timeLeft} left` : 'Until you switch it off';
  return (
    <SwitchRow
      sends
      value={isOn}
      subtitle={isOn ? onText : offText}
      onChange={isOn ? onSwitchOff : onSwitchOn}
      {...row}
    />
  );
}

/** The privacy switches that matter on the map. Each change is saved immediately. */
export function VisibilitySheet({ onClose }) {
  const navigation = useNavigation();
  const me = useMe();
  const { isPresenceSuppressed, quietPlace } = useLocation();
  const actions = useVisibilityActions();

  function openScreen(screenName) {
    onClose();
    navigation.navigate(screenName);
  }

  return (
    <Sheet label="Being seen" onClose={onClose}>
      <Text role="heading" variant="heading">
        Being seen
      </Text>
      {isPresenceSuppressed && (
        <Notice icon="eye-off">
          {quietPlace ? 'Nobody sees you while you are in a quiet place.' : 'Nobody sees you while location is off.'}
        </Notice>
      )}
      <View>
        <TimedSwitchRow
          icon="eye"
          title="Visible on map"
          offText="Off. You see people only while they can see you."
          isOn={me.onMap}
          endsAt={me.onMapUntil}
          onSwitchOn={actions.goVisible}
          onSwitchOff={actions.goHidden}
        />
        {me.onMap && <Row sends icon="timer" title="Change how long" onPress={actions.goVisible} />}
        <SwitchRow
          sends
          icon="locate"
          title="Rough position"
          subtitle={me.roughPosition ? 'Shown to about 1 km' : 'Off. Shown to about 100 m.'}
          value={me.roughPosition}
          onChange={actions.setRoughPosition}
        />
        {me.links.some((link) => link.visible) ? (
          <TimedSwitchRow
            icon="radio"
            title="Broadcast links"
            offText="Off. Nobody sees your links."
            isOn={me.broadcastLinks}
            endsAt={me.broadcastUntil}
            onSwitchOn={actions.startBroadcast}
            onSwitchOff={actions.stopBroadcast}
          />
        ) : (
          <Row
            icon="radio"
            title="Broadcast links"
            subtitle="First choose a link to show in your profile"
            onPress={() => openScreen('Profile')}
          />
        )}
        <Row
          icon="home"
          title="Quiet places"
          subtitle="Where you never appear on the map"
          onPress={() => openScreen('QuietPlaces')}
        />
      </View>
    </Sheet>
  );
}
