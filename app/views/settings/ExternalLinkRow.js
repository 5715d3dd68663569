import { useServices } from '../../components/contexts/ServicesContext';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';

/** A Row that opens `url` outside the app. Accepts Row's props. */
export function ExternalLinkRow({ url, ...rowProps }) {
  const { links } = useServices();
  return (
    <Row
      role="link"
      trailing={<Icon name="open-outline" size={18} tone="faint" />}
      onPress={() => links.open(url)}
      {...rowProps}
    />
  );
}
