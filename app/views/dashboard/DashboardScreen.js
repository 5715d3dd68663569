import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { ShareEventButton } from '../../components/ShareEventButton';
import { space } from '../../constants/theme';
import { useEventStats } from '../../hooks/useDashboard';
import { useEvent } from '../../hooks/useEvents';
import { formatEventStart } from '../../utils/eventTimes';
import { ManageSection } from './ManageSection';
import { MoneySection } from './MoneySection';
import { ProblemsCard } from './ProblemsCard';
import { SalesChart } from './SalesChart';
import { CapacityCard, TicketTypesCard, TotalsCards } from './StatCards';

const STATUS_NOTICES = {
  draft: { icon: 'eye-off', children: 'This is a draft. Only you can see it until you publish it.' },
  ended: { icon: 'flag', mood: 'neutral', children: 'This event has ended.' },
  cancelled: { icon: 'ban', mood: 'danger', children: 'This event was cancelled, and its tickets no longer work.' },
};

function Figures({ stats, status }) {
  const isFree = stats.revenueMinor === 0 && stats.ticketTypes.every((type) => type.priceMinor === 0);
  const canEdit = status === 'draft' || status === 'published';

  return (
    <>
      <View style={styles.figures}>
        {STATUS_NOTICES[status] && <Notice {...STATUS_NOTICES[status]} />}
        <ProblemsCard stats={stats} />
        <CapacityCard stats={stats} />
        <TotalsCards stats={stats} isFree={isFree} />
        <TicketTypesCard stats={stats} />
        {(canEdit || stats.sold > 0) && <SalesChart sales={stats.sales} />}
      </View>
      <ManageSection eventId={stats.eventId} staffCount={stats.staffCount} canEdit={canEdit} />
      {!isFree && <MoneySection stats={stats} />}
    </>
  );
}

/** Opened with `{ eventId }`, by the organiser. The scanner stays reachable when the figures cannot load. */
export function DashboardScreen({ navigation, route }) {
  const { eventId } = route.params;
  const event = useEvent(eventId).data;
  const statsQuery = useEventStats(eventId);
  const status = event?.status;

  const openScreen = (name) => navigation.navigate(name, { eventId });

  return (
    <Screen
      title={event?.title ?? 'Dashboard'}
      subtitle={event && formatEventStart(event)}
      actions={event && <ShareEventButton event={event} />}
    >
      <Body>
        <Loaded query={statsQuery}>{(stats) => <Figures stats={stats} status={status} />}</Loaded>
      </Body>
      {status !== 'cancelled' && (
        <Footer>
          {status === 'draft' ? (
            <Button icon="create" label="Finish and publish" onPress={() => openScreen('EventEditor')} />
          ) : (
            <Button icon="scan" label="Scan tickets" onPress={() => openScreen('Scanner')} />
          )}
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { gap: space.md },
});
