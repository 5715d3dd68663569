import { useWatch } from 'react-hook-form';
import { RowsCard } from '../../components/Card';
import { SwitchField } from '../../components/form/SwitchField';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAskHowLong } from '../../hooks/useAskHowLong';
import { formatCount, formatTime } from '../../utils/format';

function describeTimer(hours, until) {
  if (hours) return `For ${formatCount(hours, 'hour')} from saving`;
  return hours === undefined && until ? `Until ${formatTime(until)}` : 'Until you switch it off';
}

/** @param {{ fields: [on: string, hours: string, until: string], ask: () => Promise<number | null | undefined> }} props */
function TimedSwitch({ form, fields, ask, whenOff, ...row }) {
  const [on, hours, until] = useWatch({ control: form.control, name: fields });

  async function change(turningOn) {
    const chosenHours = turningOn ? await ask() : null;
    if (chosenHours === undefined) return;
    form.setValue(fields[0], turningOn, { shouldDirty: true });
    form.setValue(fields[1], chosenHours, { shouldDirty: true });
  }

  return <SwitchRow value={on} onChange={change} subtitle={on ? describeTimer(hours, until) : whenOff} {...row} />;
}

export function BeingSeenSection({ form }) {
  const askHowLong = useAskHowLong();

  return (
    <Section title="Being seen">
      <RowsCard>
        <TimedSwitch
          form={form}
          fields={['onMap', 'onMapHours', 'onMapUntil']}
          ask={() => askHowLong.toBeVisible(form.getValues())}
          icon="eye"
          title="Visible on map"
          whenOff="Off. You see people only while they can see you."
        />
        <SwitchField
          control={form.control}
          name="roughPosition"
          icon="locate"
          title="Rough position"
          whenOn="Shown to about 1 km"
          whenOff="Off. Shown to about 100 m."
        />
        <TimedSwitch
          form={form}
          fields={['broadcastLinks', 'broadcastHours', 'broadcastUntil']}
          ask={askHowLong.toBroadcast}
          icon="radio"
          title="Broadcast links"
          whenOff="Off. Nobody sees your links."
        />
      </RowsCard>
    </Section>
  );
}
