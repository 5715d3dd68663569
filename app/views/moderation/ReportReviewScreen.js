import { REPORT_REASONS } from '@pinfolk/common/schemas/reports';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chip';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Body, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { REPORT_KIND_LABELS } from '../../constants/reportKinds';
import { useReportDetails } from '../../hooks/useModeration';
import { formatTimestamp } from '../../utils/format';
import { DecisionFooter } from './DecisionFooter';
import { Evidence } from './Evidence';

function ReportDetails({ report }) {
  const { icon, name } = REPORT_KIND_LABELS[report.kind];

  return (
    <>
      <Body>
        {report.accountDeleted && <Notice mood="warning">This member has since deleted their account.</Notice>}
        {!report.open && <Notice>This report led to a suspension, and is kept in case of an appeal.</Notice>}
        <Section title="The report">
          <Card>
            <Chips>
              <Tag icon={icon} mood="neutral" label={name} />
              <Tag icon="flag" mood="danger" label={REPORT_REASONS[report.reason]} />
            </Chips>
            {Boolean(report.details) && <Text selectable>{report.details}</Text>}
            <Text variant="caption" tone="faint">
              {formatTimestamp(report.createdAt)}
            </Text>
          </Card>
        </Section>
        <Section title="What the reporter saw">
          <Evidence report={report} />
        </Section>
      </Body>
      {report.open && <DecisionFooter report={report} />}
    </>
  );
}

/** Route params: `{ reportId }`. */
export function ReportReviewScreen({ route }) {
  const reportQuery = useReportDetails(route.params.reportId);

  return (
    <Screen title="Review report">
      <Loaded query={reportQuery}>{(report) => <ReportDetails report={report} />}</Loaded>
    </Screen>
  );
}
