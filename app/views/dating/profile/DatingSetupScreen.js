import { DATING_DEFAULTS } from '@pinfolk/common/schemas/dating';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { themedStyles } from '../../../components/contexts/ThemeContext';
import { FormBody } from '../../../components/form/FormBody';
import { Footer, Screen } from '../../../components/Screen';
import { corner, space } from '../../../constants/theme';
import { useBackButton } from '../../../hooks/useBackButton';
import { useDatingProfileActions } from '../../../hooks/useDatingProfile';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUnsavedWarning } from '../../../hooks/useUnsavedWarning';
import { closeScreen } from '../../../utils/closeScreen';
import { PROFILE_SECTIONS } from './sections';

const STEPS = Object.values(PROFILE_SECTIONS);

const EMPTY_PROFILE = {
  ...DATING_DEFAULTS,
  name: '',
  birthDate: null,
  gender: null,
  bio: '',
  photoIds: [],
  photos: [],
  interestedIn: [],
  lat: null,
  lng: null,
  placeName: null,
};

/** Returns the index of the first step that has one of the fields in `fieldErrors`, or -1. */
const findInvalidStepIndex = (fieldErrors = {}) =>
  STEPS.findIndex(({ schema }) => Object.keys(fieldErrors).some((name) => name in schema.shape));

function StepIndicator({ stepIndex }) {
  const styles = useStyles();
  return (
    <View style={styles.indicator}>
      {STEPS.map(({ title }, index) => (
        <View key={title} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

export function DatingSetupScreen({ navigation }) {
  const styles = useStyles();
  const [stepIndex, setStepIndex] = useState(0);
  const { title, schema, Fields } = STEPS[stepIndex];
  const form = useSchemaForm(schema, EMPTY_PROFILE);
  const { saveProfile } = useDatingProfileActions();
  const markSaved = useUnsavedWarning(form.formState.isDirty);

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  const showNextStep = form.submit(() => setStepIndex(stepIndex + 1));
  useBackButton(useIsFocused() && stepIndex > 0, showPreviousStep);

  const createProfile = form.submit(async () => {
    try {
      await saveProfile(form.getValues());
    } catch (error) {
      const invalidStepIndex = findInvalidStepIndex(error.fields);
      if (invalidStepIndex >= 0) setStepIndex(invalidStepIndex);
      throw error;
    }
    markSaved();
    closeScreen(navigation);
  });

  return (
    <Screen
      title="Set up dating"
      subtitle={`Step ${stepIndex + 1} of ${STEPS.length} · ${title}`}
      below={<StepIndicator stepIndex={stepIndex} />}
    >
      <FormBody key={stepIndex} form={form}>
        <Fields form={form} />
      </FormBody>
      <Footer style={styles.footer}>
        {stepIndex > 0 && <Button kind="soft" label="Previous" onPress={showPreviousStep} />}
        {stepIndex < STEPS.length - 1 ? (
          <Button label="Continue" onPress={showNextStep} style={styles.primaryAction} />
        ) : (
          <Button sends label="Start dating" onPress={createProfile} style={styles.primaryAction} />
        )}
      </Footer>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  indicator: { flexDirection: 'row', gap: space.xs, marginHorizontal: space.sm },
  segment: { flex: 1, height: 4, borderRadius: corner.pill, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accent },
  footer: { flexDirection: 'row' },
  primaryAction: { flex: 1 },
}));
