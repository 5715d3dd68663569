import { REPORT_DETAILS_LIMIT, reportSchema } from '@pinfolk/common/schemas/reports';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormBody } from '../../components/form/FormBody';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { REPORT_KIND_LABELS } from '../../constants/reportKinds';
import { useReport } from '../../hooks/useReport';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUnsavedWarning } from '../../hooks/useUnsavedWarning';
import { closeScreen } from '../../utils/closeScreen';
import { ReasonField } from './ReasonField';

function ReportForm({ kind, targetId, onSent }) {
  const form = useSchemaForm(reportSchema, { kind, targetId, reason: '', details: '' });
  const sendReport = useReport();
  useUnsavedWarning(Boolean(form.formState.dirtyFields.details));

  const handleSubmit = form.submit(async (values) => {
    await sendReport(values);
    onSent();
  });

  return (
    <>
      <FormBody form={form}>
        <Notice icon="lock-closed">
          Moderators get a copy of {REPORT_KIND_LABELS[kind].evidence}. Nobody is told who reported it.
        </Notice>
        <ReasonField control={form.control} />
        <Card>
          <TextField
            multiline
            control={form.control}
            name="details"
            label="What happened? (optional)"
            limit={REPORT_DETAILS_LIMIT}
          />
        </Card>
      </FormBody>
      <Footer>
        <Button sends icon="flag" label="Send report" onPress={handleSubmit} />
      </Footer>
    </>
  );
}

/** Route params: `{ kind, targetId, name? }`. */
export function ReportScreen({ navigation, route }) {
  const { kind, targetId, name } = route.params;
  const [isSent, setIsSent] = useState(false);

  return (
    <Screen title={`Report ${REPORT_KIND_LABELS[kind].name.toLowerCase()}`} subtitle={name}>
      {isSent ? (
        <Body>
          <EmptyState
            icon="shield-checkmark"
            title="Report sent"
            message="Thank you. A moderator will look at it. If anyone is in danger, call your local emergency number now."
            action={{ label: 'Done', onPress: () => closeScreen(navigation) }}
          />
        </Body>
      ) : (
        <ReportForm kind={kind} targetId={targetId} onSent={() => setIsSent(true)} />
      )}
    </Screen>
  );
}
