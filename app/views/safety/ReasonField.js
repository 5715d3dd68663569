import { REPORT_REASONS } from '@pinfolk/common/schemas/reports';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { RowsCard } from '../../components/Card';
import { useInvalidFieldRef } from '../../components/form/FormBody';
import { Notice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { Section } from '../../components/Section';
import { TOUCH } from '../../constants/theme';

const QUESTION = 'What is wrong?';

export function ReasonField({ control }) {
  const { field, fieldState } = useController({ control, name: 'reason' });
  const errorRef = useInvalidFieldRef(Boolean(fieldState.error));

  return (
    <Section title={QUESTION}>
      {fieldState.error && (
        <Notice ref={errorRef} role="alert" icon="alert-circle" mood="danger">
          {fieldState.error.message}
        </Notice>
      )}
      <RowsCard role="radiogroup" aria-label={QUESTION}>
        {Object.entries(REPORT_REASONS).map(([reason, title]) => (
          <RadioRow
            key={reason}
            title={title}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
            style={styles.reason}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  reason: { minHeight: TOUCH },
});
