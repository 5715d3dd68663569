import { REPORT_REASONS } from '@pinfolk/common/schemas/reports';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { RowsCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { TOUCH } from '../../constants/theme';

const QUESTION = 'What is wrong?';

export function ReasonField({ control }) {
  const { field, fieldState } = useController({ control, name: 'reason' });

  return (
    <Section title={QUESTION}>
      {fieldState.error && (
        <Notice role="alert" icon="alert-circle" mood="danger">
          {fieldState.error.message}
        </Notice>
      )}
      <RowsCard role="radiogroup" aria-label={QUESTION}>
        {Object.entries(REPORT_REASONS).map(([reason, title]) => {
          const isSelected = field.value === reason;
          return (
            <Row
              key={reason}
              role="radio"
              aria-checked={isSelected}
              title={title}
              onPress={() => field.onChange(reason)}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  tone={isSelected ? 'accentText' : 'track'}
                />
              }
              style={styles.reason}
            />
          );
        })}
      </RowsCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  reason: { minHeight: TOUCH },
});
