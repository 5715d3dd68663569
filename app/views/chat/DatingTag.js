import { Tag } from '../../components/Tag';

export function DatingTag() {
  return <Tag icon="heart" label="Dating" />;
}
