import { Icon } from './Icon';
import { Row } from './Row';

const SELECTED_ICON = { name: 'checkmark-circle', tone: 'accentText' };
const UNSELECTED_ICON = { name: 'ellipse-outline', tone: 'track' };

/** A Row that is one option of a radio group. Accepts Row's props. */
export function RadioRow({ isSelected, ...rowProps }) {
  const icon = <Icon size={24} {...(isSelected ? SELECTED_ICON : UNSELECTED_ICON)} />;
  return <Row role="radio" aria-checked={isSelected} trailing={icon} {...rowProps} />;
}
