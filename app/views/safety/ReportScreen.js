import { REPORT_DETAILS_LIMIT, reportSchema } from '@pinfolk/common/schemas/reports';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { REPORT_KIND_WORDS } from '../../constants/reportKinds';
import { useReport } from '../../hooks/useReport';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUnsavedWarning } from '../../hooks/useUnsavedWarning';
import { ReasonField } from './ReasonField';

function ReportForm({ kind, targetId, onSent }) {
  const form = useSchemaForm(reportSchema, { kind, targetId, reason: '', details: '' });
  const report = useReport();
  useUnsavedWarning(Boolean(form.formState.dirtyFields.details));

  const send = form.submit(async (values) => {
    await report(values);
    onSent();
  });

  return (
    <>
      <Body>
        <Notice icon="lock-closed">
          Moderators get a copy of {REPORT_KIND_WORDS[kind].copy}. Nobody is told who reported it.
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
      </Body>
      <Footer>
        <Button sends icon="flag" label="Send report" onPress={send} />
      </Footer>
    </>
  );
}

/** Opened with `{ kind, targetId, name? }`. */
export function ReportScreen({ navigation, route }) {
  const { kind, targetId, name } = route.params;
  const [sent, setSent] = useState(false);

  return (
    <Screen title={`Report ${REPORT_KIND_WORDS[kind].noun}`} subtitle={name}>
      {sent ? (
        <Body>
          <EmptyState
            icon="shield-checkmark"
            title="Report sent"
            message="Thank you. A moderator will look at it. If anyone is in danger, call your local emergency number now."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        </Body>
      ) : (
        <ReportForm kind={kind} targetId={targetId} onSent={() => setSent(true)} />
      )}
    </Screen>
  );
}
