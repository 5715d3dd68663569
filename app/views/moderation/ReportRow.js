import { REPORT_REASONS } from '@pinfolk/common/schemas/reports';
import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { REPORT_KIND_LABELS } from '../../constants/reportKinds';
import { formatDay } from '../../utils/format';

export function ReportRow({ report }) {
  const navigation = useNavigation();
  const { icon, name } = REPORT_KIND_LABELS[report.kind];

  return (
    <Row
      icon={icon}
      mood={report.reason === 'underage' ? 'danger' : 'accent'}
      title={report.title}
      subtitle={`${name} · ${REPORT_REASONS[report.reason]} · ${formatDay(report.createdAt)}`}
      lines={2}
      onPress={() => navigation.navigate('ReportReview', { reportId: report.id })}
    />
  );
}
