import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { useDialog } from '../../components/contexts/DialogContext';
import { useLocation } from '../../components/contexts/LocationContext';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Body, Footer, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useQuietPlaces } from '../../hooks/useQuietPlaces';

const STORAGE_NOTE = 'Quiet places stay on this phone, and are never sent to Pinfolk. Signing out erases them.';

export function QuietPlacesScreen({ navigation }) {
  const dialog = useDialog();
  const { quietPlace: currentPlace, isApproximate } = useLocation();
  const { quietPlaces = [], removeQuietPlace } = useQuietPlaces();

  async function confirmRemoval(quietPlace) {
    const isConfirmed = await dialog.confirm({
      title: `Remove ${quietPlace.name}?`,
      message: 'People nearby will see you there whenever you are visible.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) await removeQuietPlace(quietPlace);
  }

  return (
    <Screen title="Quiet places">
      <Body>
        {isApproximate && (
          <Notice icon="warning" mood="warning">
            Your phone gives only an approximate location, so it may not notice that you are in a quiet place.
          </Notice>
        )}
        {quietPlaces.length === 0 ? (
          <EmptyState
            icon="home"
            title="Keep home off the map"
            message={`Mark home or work, and you never appear there or in the streets around it. ${STORAGE_NOTE}`}
          />
        ) : (
          <Section title="You never appear at" note={STORAGE_NOTE}>
            <RowsCard>
              {quietPlaces.map((quietPlace) => (
                <Row
                  key={`${quietPlace.lat},${quietPlace.lng}`}
                  icon="home"
                  title={quietPlace.name}
                  subtitle={quietPlace === currentPlace ? 'You are here now' : 'And the streets around it'}
                  trailing={
                    <IconButton
                      kind="plain"
                      icon="trash-outline"
                      label={`Remove ${quietPlace.name}`}
                      onPress={() => confirmRemoval(quietPlace)}
                    />
                  }
                />
              ))}
            </RowsCard>
          </Section>
        )}
      </Body>
      <Footer>
        <Button icon="add" label="Add a quiet place" onPress={() => navigation.navigate('AddQuietPlace')} />
      </Footer>
    </Screen>
  );
}
